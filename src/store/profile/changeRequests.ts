import { createSelector } from '@reduxjs/toolkit';

import {
  type ChangeRequest,
  fetchChangeRequests,
  postChangeRequest,
} from '../../api/changeRequests';
import { createCollection } from '../sync/createCollection';

export const changeRequestCollection = createCollection<ChangeRequest>({
  name: 'changeRequests',
  queueName: 'records',
  fetchRecords: fetchChangeRequests,
  sendEntry: ({ record }, { client }) => postChangeRequest(client, record),
  getContentText: request => Object.values(request.fields).join(', '),
});

/** Newest first. */
export const selectChangeRequests = createSelector(
  [changeRequestCollection.selectRecords],
  requests =>
    [...requests].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    ),
);
