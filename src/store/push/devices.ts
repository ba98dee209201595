import { deleteDevice, postDevice } from '../../api/devices';
import { createCollection } from '../sync/createCollection';
import type { SyncRecord } from '../sync/types';

/** Queues the registration or removal of this phone. The id is the push token. */
export const deviceCollection = createCollection<SyncRecord>({
  name: 'devices',
  queueName: 'records',
  isInternal: true,
  sendEntry: ({ record, isDeleted }, { client }) =>
    (isDeleted ? deleteDevice : postDevice)(client, record.id).then(() => null),
});
