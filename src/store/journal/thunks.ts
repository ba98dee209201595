import { v4 as createUuid } from 'uuid';

import type { ConflictCopy, JournalEntry } from '../../api/journal';
import { buildEntryId, MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from '../../lib/journal';
import { countCharacters, removeUnstorableCharacters } from '../../lib/text';
import type { PhotoSource } from '../../services/photos';
import type { AppThunk } from '../context';
import { photoUploadCollection } from '../photos/collection';
import { getPhotoFileName, getPhotoPath } from '../photos/paths';
import { photoFilesFound } from '../photos/slice';
import type { RootState } from '../reducers';
import { selectAccountDirectory } from '../session/selectors';
import { recordDiscarded } from '../sync/actions';
import { removeRecord, saveRecord } from '../sync/thunks';
import { journalCollection } from './collection';
import { type JournalDay, selectJournalEntry } from './selectors';

function selectOrBuildEntry(state: RootState, day: JournalDay): JournalEntry {
  const { tripId, dayIndex } = day;
  return (
    selectJournalEntry(state, day) ?? {
      id: buildEntryId(state.session.accountId ?? '', tripId, dayIndex),
      tripId,
      dayIndex,
      text: '',
      photos: [],
      conflictCopies: [],
    }
  );
}

/** Returns false, and changes nothing, if the result would exceed a limit. */
function updateEntry(
  day: JournalDay,
  getChanges: (entry: JournalEntry) => Partial<JournalEntry>,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const entry = selectOrBuildEntry(getState(), day);
    const updatedEntry = { ...entry, ...getChanges(entry) };
    const isWithinLimits =
      countCharacters(updatedEntry.text) <= MAX_TEXT_LENGTH &&
      updatedEntry.photos.length <= MAX_PHOTO_COUNT;
    if (isWithinLimits) {
      dispatch(saveRecord(journalCollection, updatedEntry));
    }
    return isWithinLimits;
  };
}

function markCopiesResolved(
  entry: JournalEntry,
  copies: readonly ConflictCopy[],
): Partial<JournalEntry> {
  const ids = copies.map(copy => copy.id);
  return {
    conflictCopies: entry.conflictCopies.filter(copy => !ids.includes(copy.id)),
    resolvedConflictIds: [...(entry.resolvedConflictIds ?? []), ...ids],
  };
}

const cancelUpload = (key: string) =>
  recordDiscarded({ collectionName: photoUploadCollection.name, id: key });

export function writeEntryText(day: JournalDay, text: string): AppThunk<boolean> {
  return updateEntry(day, () => ({ text: removeUnstorableCharacters(text) }));
}

export function deleteEntry(day: JournalDay): AppThunk<void> {
  return (dispatch, getState) => {
    const entry = selectJournalEntry(getState(), day);
    if (entry) {
      dispatch(
        removeRecord(journalCollection, {
          ...entry,
          ...markCopiesResolved(entry, entry.conflictCopies),
          text: '',
        }),
      );
      entry.photos.forEach(photo => dispatch(cancelUpload(photo.key)));
    }
  };
}

export function addConflictCopy(day: JournalDay, copy: ConflictCopy): AppThunk<boolean> {
  return updateEntry(day, entry => ({
    ...markCopiesResolved(entry, [copy]),
    text: copy.text.includes(entry.text) ? copy.text : `${entry.text}\n\n${copy.text}`.trimEnd(),
    photos: [
      ...entry.photos,
      ...copy.photos.filter(({ key }) => !entry.photos.some(photo => photo.key === key)),
    ],
  }));
}

export function discardConflictCopy(day: JournalDay, copy: ConflictCopy): AppThunk<boolean> {
  return updateEntry(day, entry => markCopiesResolved(entry, [copy]));
}

function importPhoto(
  day: JournalDay,
  uri: string,
  accountDirectory: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const key = createUuid();
    const fileName = getPhotoFileName(key, 'full');
    const path = getPhotoPath(accountDirectory, fileName);
    const dimensions = await services.photos.importPhoto(uri, path);
    // The traveller may have signed out during the import.
    if (selectAccountDirectory(getState()) !== accountDirectory) {
      await services.files.removePath(path);
      return false;
    }
    dispatch(photoFilesFound([fileName]));
    const isAdded = dispatch(
      updateEntry(day, entry => ({ photos: [...entry.photos, { key, ...dimensions }] })),
    );
    if (isAdded) {
      dispatch(saveRecord(photoUploadCollection, { id: key }));
    }
    return isAdded;
  };
}

/** Resolves to the number of picked photos that could not be added. */
export function addPhotos(day: JournalDay, source: PhotoSource): AppThunk<Promise<number>> {
  return async (dispatch, getState, { services }) => {
    const freeCount = MAX_PHOTO_COUNT - selectOrBuildEntry(getState(), day).photos.length;
    const accountDirectory = selectAccountDirectory(getState());
    let failureCount = 0;
    // One at a time, because decoding several camera photos at once can exhaust the memory.
    for (const uri of await services.photos.pickPhotos(source, freeCount)) {
      const isAdded = await dispatch(importPhoto(day, uri, accountDirectory)).catch(() => false);
      failureCount += isAdded ? 0 : 1;
    }
    return failureCount;
  };
}

export function removePhoto(day: JournalDay, key: string): AppThunk<void> {
  return dispatch => {
    dispatch(
      updateEntry(day, entry => ({ photos: entry.photos.filter(photo => photo.key !== key) })),
    );
    dispatch(cancelUpload(key));
  };
}

export function removeRejectedPhoto(key: string): AppThunk<void> {
  return (dispatch, getState) => {
    const entries = journalCollection.selectRecords(getState());
    const entry = entries.find(({ photos }) => photos.some(photo => photo.key === key));
    if (entry) {
      dispatch(removePhoto(entry, key));
    }
  };
}
