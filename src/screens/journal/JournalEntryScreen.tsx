import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../lib/formatting';
import { getDayDate } from '../../lib/journal';
import type { ScreenProps } from '../../navigation/types';
import { selectJournalEntry } from '../../store/journal/selectors';
import { deleteEntry } from '../../store/journal/thunks';
import { selectIsDeletionRequested } from '../../store/profile/resource';
import { selectTrip } from '../../store/trips/selectors';
import { ConflictCard } from './ConflictCard';
import { EntryTextInput } from './EntryTextInput';
import { PhotoGrid } from './PhotoGrid';

const SAVED_LABEL_DELAY_MS = 700;

/** True once `text` is on the disk and typing has paused, so that the label does not flicker. */
function useIsTextSaved(text: string): boolean {
  const writeStatus = useAppSelector(state => state.persistence.writeStatus);
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    if (writeStatus === 'saved') {
      const timeoutId = setTimeout(() => setSettledText(text), SAVED_LABEL_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [writeStatus, text]);
  return text === settledText && writeStatus !== 'failed';
}

export function JournalEntryScreen({ route }: ScreenProps<'JournalEntry'>) {
  const day = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirmation();
  const trip = useAppSelector(state => selectTrip(state, day.tripId));
  const entry = useAppSelector(state => selectJournalEntry(state, day));
  const isEditable = !useAppSelector(selectIsDeletionRequested);
  const text = entry?.text ?? '';
  const isSaved = useIsTextSaved(text);

  if (!trip) {
    return <MissingContentScreen />;
  }
  const date = formatDate(getDayDate(trip, day.dayIndex), 'weekdayDayMonth', language);

  function confirmDeletion(): void {
    confirmAction(
      {
        title: t('journal.deleteTitle'),
        message: t('journal.deleteMessage'),
        confirmLabel: t('common.delete'),
      },
      () => {
        dispatch(deleteEntry(day));
        navigation.goBack();
      },
    );
  }

  return (
    <Screen
      title={t('journal.day', { dayIndex: day.dayIndex })}
      subtitle={entry && isSaved ? t('journal.savedOn', { date }) : date}
      exit="back"
      tripId={trip.id}>
      <ScrollContent keyboardDismissMode="interactive">
        {!isEditable && (
          <Banner tone="warning" icon="lock-outline" title={t('errors.deletion_requested')} />
        )}
        {isEditable &&
          entry?.conflictCopies.map(copy => <ConflictCard key={copy.id} day={day} copy={copy} />)}
        <EntryTextInput day={day} text={text} isEditable={isEditable} />
        <PhotoGrid day={day} photos={entry?.photos ?? []} isEditable={isEditable} />
        <ButtonRow>
          {entry && (
            <Button
              variant="danger"
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={confirmDeletion}
            />
          )}
          <Button label={t('common.done')} icon="check" onPress={navigation.goBack} />
        </ButtonRow>
      </ScrollContent>
    </Screen>
  );
}
