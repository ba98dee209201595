import { type Action, isAnyOf } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import { buffers } from 'redux-saga';
import { actionChannel, call, put, type SagaGenerator, select, take } from 'typed-redux-saga';

import { createI18n } from '../../i18n/createI18n';
import { formatTime } from '../../lib/formatting';
import { listReminders, type Reminder } from '../../lib/reminders';
import { getCurrentDayIndex, isCurrentTrip } from '../../lib/tripStatus';
import type { ScheduledNotification } from '../../services/notifications';
import { getStoreContext } from '../context';
import { putThunk } from '../effects';
import { appForegrounded } from '../lifecycle/actions';
import { keepAliveChanged } from '../live/slice';
import type { RootState } from '../reducers';
import { selectIsSignedIn } from '../session/selectors';
import { sessionExpired, signedIn, signedOut } from '../session/slice';
import { pushTurnedOff, pushTurnedOn } from '../settings/slice';
import { isSuccessfulTripsRefresh } from '../trips/resource';
import { selectTrips } from '../trips/selectors';
import { permissionChecked, selectIsPushActive } from './slice';
import { runAsNotificationTask } from './tasks';
import { turnPushOn } from './thunks';

const isStateChange = isAnyOf(
  appForegrounded,
  pushTurnedOn,
  pushTurnedOff,
  sessionExpired,
  signedIn,
  signedOut,
);
const isTrigger = (action: Action) => isStateChange(action) || isSuccessfulTripsRefresh(action);

function buildNotification(
  t: TFunction,
  { kind, tripId, meeting, timestamp }: Reminder,
): ScheduledNotification {
  return {
    timestamp,
    title: t(`notifications.reminders.${kind}`, {
      time: formatTime(meeting.time, meeting.timezone),
    }),
    body: [meeting.name, meeting.note].filter(Boolean).join(' · '),
    channelName: t('notifications.reminderChannel'),
    target: { notificationId: `${meeting.id}-${timestamp}`, tripId },
  };
}

/** Keeps the permission state, the registration, the reminders and the foreground service current. */
export function* watchNotificationSchedule(): SagaGenerator<void> {
  const { locale, notifications } = (yield* getStoreContext()).services;
  let appliedSchedule: string | undefined;
  let notifiedAccountId = yield* select((state: RootState) => state.session.accountId);

  function* updateSchedule(): SagaGenerator<void> {
    yield* put(permissionChecked(yield* call(() => notifications.hasPermission())));
    const state: RootState = yield* select();
    const { t } = createI18n(locale.getLanguage());
    const now = Date.now();
    const trips = selectIsPushActive(state)
      ? selectTrips(state).filter(trip => isCurrentTrip(trip, now))
      : [];

    const reminders = listReminders(trips, now).map(reminder => buildNotification(t, reminder));
    if (JSON.stringify(reminders) !== appliedSchedule) {
      yield* call(() => notifications.replaceScheduledNotifications(reminders));
      appliedSchedule = JSON.stringify(reminders);
    }

    // Day 0 is the day before departure.
    const isTravelling =
      selectIsSignedIn(state) && trips.some(trip => getCurrentDayIndex(trip, now) >= 0);
    const serviceText = isTravelling ? t('notifications.service', { returnObjects: true }) : null;
    yield* put(
      keepAliveChanged(yield* call(() => notifications.setForegroundService(serviceText))),
    );

    if (state.session.accountId !== notifiedAccountId) {
      yield* call(() => notifications.removeDisplayedNotifications());
      notifiedAccountId = state.session.accountId;
    }
    if (selectIsSignedIn(state) && selectIsPushActive(state) && !state.settings.pushToken) {
      yield* putThunk(turnPushOn());
    }
  }

  const triggers = yield* actionChannel(isTrigger, buffers.sliding(1));
  try {
    while (true) {
      yield* runAsNotificationTask(updateSchedule());
      yield* take(triggers);
    }
  } finally {
    triggers.close();
  }
}
