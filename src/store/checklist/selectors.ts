import { createSelector } from '@reduxjs/toolkit';

import type { ChecklistItem } from '../../api/checklist';
import { groupIntoSections, type Section } from '../../lib/sections';
import type { RootState } from '../reducers';
import { checklistCollection } from './collection';

export const selectChecklistItems = createSelector(
  [checklistCollection.selectRecords, (_state: RootState, tripId: string) => tripId],
  (items, tripId) =>
    items
      .filter(item => item.tripId === tripId)
      .sort(
        (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
      ),
);

export const selectChecklistItem = (state: RootState, id: string): ChecklistItem | undefined =>
  state.checklist[id]?.record;

/** The item ids by category. */
export function selectChecklistSections(
  state: RootState,
  tripId: string,
): Section<string, string>[] {
  const sections = groupIntoSections(selectChecklistItems(state, tripId), item => item.category);
  return sections.map(({ key, data }) => ({ key, data: data.map(item => item.id) }));
}

export function selectPackingProgress(
  state: RootState,
  tripId: string,
  category?: string,
): { checked: number; total: number } {
  const items = selectChecklistItems(state, tripId).filter(
    item => !category || item.category === category,
  );
  return { checked: items.filter(item => item.checked).length, total: items.length };
}
