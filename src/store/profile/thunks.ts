import { v4 as createUuid } from 'uuid';

import type { ProfileFields } from '../../api/changeRequests';
import { postDeletionRequest } from '../../api/deletionRequests';
import type { AppThunk } from '../context';
import { syncRequested } from '../sync/actions';
import { saveRecord } from '../sync/thunks';
import { changeRequestCollection } from './changeRequests';
import { profileResource, selectProfile } from './resource';

export function requestProfileChange(fields: Partial<ProfileFields>): AppThunk<void> {
  return dispatch => {
    dispatch(
      saveRecord(changeRequestCollection, {
        id: createUuid(),
        fields,
        status: 'pending',
        createdAt: new Date().toISOString(),
      }),
    );
    dispatch(syncRequested());
  };
}

/** Not queued: the traveller must know at once whether the operator has the request. */
export function requestDataDeletion(): AppThunk {
  return async (dispatch, getState, { client }) => {
    const { createdAt } = await postDeletionRequest(client);
    const profile = selectProfile(getState());
    if (profile) {
      dispatch(profileResource.replaced({ data: { ...profile, deletionRequestedAt: createdAt } }));
    }
  };
}
