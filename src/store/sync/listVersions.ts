import { createReducer, isAnyOf } from '@reduxjs/toolkit';

import { recordAccepted, recordDiscarded, recordsFetched } from './actions';

/** Collection name to the ETag of the list that the phone's copy equals, or null if it differs. */
export type ListVersions = Record<string, string | null>;

const initialState: ListVersions = {};

export const listVersionsReducer = createReducer(initialState, builder => {
  builder.addCase(recordsFetched, (versions, { payload }) => {
    versions[payload.collectionName] = payload.protectedIds.length > 0 ? null : payload.etag;
  });
  builder.addMatcher(isAnyOf(recordAccepted, recordDiscarded), (versions, { payload }) => {
    versions[payload.collectionName] &&= null;
  });
});

export const selectHasFetchedList = (
  state: { listVersions: ListVersions },
  collectionName: string,
): boolean => collectionName in state.listVersions;
