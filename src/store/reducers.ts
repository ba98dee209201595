import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { busPositionsReducer } from './bus/slice';
import { checklistCollection } from './checklist/collection';
import { documentsReducer } from './documents/slice';
import { emergencyReducer } from './emergency/slice';
import { journalCollection } from './journal/collection';
import { liveReducer } from './live/slice';
import { networkReducer } from './network/slice';
import { operatorResource } from './operator/resource';
import { persistenceReducer, type StoredSlices } from './persistence/slice';
import { photoUploadCollection } from './photos/collection';
import { photoFilesReducer } from './photos/slice';
import { poiCollection } from './pois/collection';
import { profileResource } from './profile/resource';
import { refreshReducer } from './refresh/slice';
import { sessionReducer, signedIn, signedOut, stateRestored } from './session/slice';
import { settingsReducer } from './settings/slice';
import { listVersionsReducer } from './sync/listVersions';
import { queueStatusReducer } from './sync/queueStatus';
import { tripsResource } from './trips/resource';
import { verificationPromptsReducer } from './verificationPrompts/slice';

// Each top-level property of a stored slice has its own storage key. Renaming a stored slice or
// property, or changing its shape, requires a migration (docs/offline.md).

/** Stored once per phone. */
export const deviceReducers = {
  operator: operatorResource.reducer,
  session: sessionReducer,
  settings: settingsReducer,
};

/** Stored per account. */
export const accountReducers = {
  busPositions: busPositionsReducer,
  checklist: checklistCollection.reducer,
  journal: journalCollection.reducer,
  listVersions: listVersionsReducer,
  photoUploads: photoUploadCollection.reducer,
  pois: poiCollection.reducer,
  profile: profileResource.reducer,
  trips: tripsResource.reducer,
  verificationPrompts: verificationPromptsReducer,
};

/** Not stored; reset at sign-in and sign-out. */
const transientAccountReducers = {
  documents: documentsReducer,
  emergency: emergencyReducer,
  live: liveReducer,
  photoFiles: photoFilesReducer,
  queueStatus: queueStatusReducer,
  refresh: refreshReducer,
};

const combinedReducer = combineReducers({
  ...deviceReducers,
  ...accountReducers,
  ...transientAccountReducers,
  network: networkReducer,
  persistence: persistenceReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

/** Omits the slices that `action` resets, which then get their initial state. */
function omitResetSlices(state: RootState, action: UnknownAction): Partial<RootState> {
  if (!signedIn.match(action) && !signedOut.match(action)) {
    return state;
  }
  const isSameAccount = action.payload?.accountId === state.session.accountId;
  const resetReducers = { ...transientAccountReducers, ...(isSameAccount ? {} : accountReducers) };
  return Object.fromEntries(Object.entries(state).filter(([name]) => !(name in resetReducers)));
}

function mergeStoredSlices(state: RootState, storedSlices: StoredSlices): RootState {
  const entries = Object.entries(state).map(([name, slice]) => [
    name,
    { ...slice, ...storedSlices[name] },
  ]);
  return Object.fromEntries(entries);
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = combinedReducer(state && omitResetSlices(state, action), action);
  if (signedIn.match(action) || stateRestored.match(action)) {
    return mergeStoredSlices(nextState, action.payload.storedSlices);
  }
  return nextState;
}
