import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { bookReducer } from './book/slice';
import { busPositionsReducer } from './bus/slice';
import { checklistCollection } from './checklist/collection';
import { documentsReducer } from './documents/slice';
import { emergencyReducer } from './emergency/slice';
import { helpResource } from './help/resource';
import { journalCollection } from './journal/collection';
import { liveReducer } from './live/slice';
import { receiptCollection } from './messages/receipts';
import { messagesResource } from './messages/resource';
import { networkReducer } from './network/slice';
import { enquiryCollection } from './offers/enquiries';
import { offersResource } from './offers/resource';
import { operatorResource } from './operator/resource';
import { persistenceReducer, type StoredSlices } from './persistence/slice';
import { photoUploadCollection } from './photos/collection';
import { photoFilesReducer } from './photos/slice';
import { poiCollection } from './pois/collection';
import { changeRequestCollection } from './profile/changeRequests';
import { profileResource } from './profile/resource';
import { deviceCollection } from './push/devices';
import { notificationHistoryReducer } from './push/history';
import { pushReducer } from './push/slice';
import { notificationTasksReducer } from './push/tasks';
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
  changeRequests: changeRequestCollection.reducer,
  checklist: checklistCollection.reducer,
  devices: deviceCollection.reducer,
  enquiries: enquiryCollection.reducer,
  help: helpResource.reducer,
  journal: journalCollection.reducer,
  listVersions: listVersionsReducer,
  messages: messagesResource.reducer,
  notificationHistory: notificationHistoryReducer,
  offers: offersResource.reducer,
  photoUploads: photoUploadCollection.reducer,
  pois: poiCollection.reducer,
  profile: profileResource.reducer,
  receipts: receiptCollection.reducer,
  trips: tripsResource.reducer,
  verificationPrompts: verificationPromptsReducer,
};

/** Not stored; reset at sign-in and sign-out. */
const transientAccountReducers = {
  book: bookReducer,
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
  notificationTasks: notificationTasksReducer,
  persistence: persistenceReducer,
  push: pushReducer,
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
