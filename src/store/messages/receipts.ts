import { putReceipt } from '../../api/messages';
import type { AppThunk } from '../context';
import { createCollection } from '../sync/createCollection';
import { saveRecord } from '../sync/thunks';

/** The id is the message's. */
interface Receipt {
  id: string;
  isRead: boolean;
}

export const receiptCollection = createCollection<Receipt>({
  name: 'receipts',
  queueName: 'records',
  isInternal: true,
  sendEntry: ({ record }, { client }) =>
    putReceipt(client, record.id, { read: record.isRead }).then(() => null),
});

export function markMessageRead(id: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (!getState().receipts[id]?.record.isRead) {
      dispatch(saveRecord(receiptCollection, { id, isRead: true }));
    }
  };
}
