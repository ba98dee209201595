import { v4 as createUuid } from 'uuid';

import type { ChecklistItem } from '../../api/checklist';
import type { AppThunk } from '../context';
import { saveRecord } from '../sync/thunks';
import { checklistCollection } from './collection';
import { selectChecklistItem, selectChecklistItems } from './selectors';

export function addChecklistItem(
  tripId: string,
  values: Pick<ChecklistItem, 'category' | 'label'>,
): AppThunk<void> {
  return (dispatch, getState) => {
    const sortOrder = (selectChecklistItems(getState(), tripId).at(-1)?.sortOrder ?? 0) + 1;
    dispatch(
      saveRecord(checklistCollection, {
        id: createUuid(),
        tripId,
        checked: false,
        sortOrder,
        ...values,
      }),
    );
  };
}

export function updateChecklistItem(id: string, changes: Partial<ChecklistItem>): AppThunk<void> {
  return (dispatch, getState) => {
    const item = selectChecklistItem(getState(), id);
    if (item) {
      dispatch(saveRecord(checklistCollection, { ...item, ...changes }));
    }
  };
}

export function uncheckAllItems(tripId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const checkedItems = selectChecklistItems(getState(), tripId).filter(item => item.checked);
    checkedItems.forEach(item => dispatch(updateChecklistItem(item.id, { checked: false })));
  };
}
