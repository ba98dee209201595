import { fetchProfile, type Profile } from '../../api/profile';
import type { RootState } from '../reducers';
import { createResource } from '../refresh/createResource';

export const profileResource = createResource('profile', fetchProfile);

export const selectProfile = (state: RootState): Profile | null => state.profile.data;

export const selectIsDeletionRequested = (state: RootState): boolean =>
  Boolean(selectProfile(state)?.deletionRequestedAt);
