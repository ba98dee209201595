import { createSelector } from '@reduxjs/toolkit';

import type { JournalEntry } from '../../api/journal';
import type { RootState } from '../reducers';
import { journalCollection } from './collection';

export interface JournalDay {
  tripId: string;
  dayIndex: number;
}

export const selectTripEntries = createSelector(
  [journalCollection.selectRecords, (_state: RootState, tripId: string) => tripId],
  (entries, tripId) => entries.filter(entry => entry.tripId === tripId),
);

export const selectJournalEntry = (
  state: RootState,
  { tripId, dayIndex }: JournalDay,
): JournalEntry | undefined =>
  selectTripEntries(state, tripId).find(entry => entry.dayIndex === dayIndex);

export function hasContent({ text, photos }: JournalEntry): boolean {
  return text.trim() !== '' || photos.length > 0;
}

export const selectWrittenDayCount = (state: RootState, tripId: string): number =>
  selectTripEntries(state, tripId).filter(hasContent).length;

export function selectReferencedPhotoKeys(state: RootState): string[] {
  const contents = journalCollection
    .selectRecords(state)
    .flatMap(entry => [entry, ...entry.conflictCopies]);
  return contents.flatMap(content => content.photos.map(photo => photo.key));
}
