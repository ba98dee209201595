import {
  call,
  delay,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeLatest,
} from 'typed-redux-saga';
import { v4 as createUuid } from 'uuid';

import {
  type EmergencyReportRequest,
  fetchEmergencyReport,
  postEmergencyReport,
} from '../../api/emergency';
import type { Location, Position } from '../../services/location';
import { getStoreContext } from '../context';
import { callAbortable } from '../effects';
import { appBackgrounded, appForegrounded } from '../lifecycle/actions';
import { connectionRestored } from '../network/slice';
import type { RootState } from '../reducers';
import type { Resource } from '../refresh/saga';
import { reportConfirmed, reportFailed, reportRefreshed, reportRequested } from './slice';

const POSITION_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [2_000, 4_000, 8_000];
// Timers stop while the app is suspended, so a retry could otherwise run hours later.
const SEND_TIMEOUT_MS = 120_000;

/** Resolves to undefined if the phone cannot or may not determine its position. */
function readPosition(location: Location, signal: AbortSignal): Promise<Position | undefined> {
  return new Promise(resolve => {
    const unsubscribe = location.subscribe(({ status, position }) => {
      if (status !== 'locating') {
        resolve(position);
      }
    });
    signal.addEventListener('abort', unsubscribe);
  });
}

function* buildReport(tripId: string): SagaGenerator<EmergencyReportRequest> {
  const { location } = (yield* getStoreContext()).services;
  const { position } = yield* race({
    position: call(() => callAbortable(signal => readPosition(location, signal))),
    timeout: delay(POSITION_TIMEOUT_MS),
    // Behind the dialer, the app gets neither a position nor a timer.
    background: take(appBackgrounded),
  });
  const { lat, lon, accuracyMeters, timestamp } = position ?? {};
  return {
    id: createUuid(),
    tripId,
    lat,
    lon,
    accuracyMeters,
    locatedAt: timestamp ? new Date(timestamp).toISOString() : null,
  };
}

function* sendReport({ payload }: ReturnType<typeof reportRequested>): SagaGenerator<void> {
  const { client } = yield* getStoreContext();
  const deadline = Date.now() + SEND_TIMEOUT_MS;
  const request = yield* buildReport(payload.tripId);
  for (const retryDelayMs of [...RETRY_DELAYS_MS, null]) {
    if (Date.now() > deadline) {
      break;
    }
    const report = yield* call(() => postEmergencyReport(client, request).catch(() => null));
    if (report) {
      yield* put(reportConfirmed(report));
      return;
    }
    if (retryDelayMs !== null) {
      yield* race([delay(retryDelayMs), take([appForegrounded.type, connectionRestored.type])]);
    }
  }
  yield* put(reportFailed());
}

export function* watchEmergencyReports(): SagaGenerator<void> {
  yield* takeLatest(reportRequested, sendReport);
}

/** The acknowledgement of the last report. */
export const emergencyResource: Resource = {
  name: 'emergency',
  *fetchLatest() {
    const { client } = yield* getStoreContext();
    const emergency = yield* select((state: RootState) => state.emergency);
    if (emergency.status === 'sent' && !emergency.report.acknowledged) {
      yield* put(reportRefreshed(yield* call(fetchEmergencyReport, client, emergency.report.id)));
    }
  },
};
