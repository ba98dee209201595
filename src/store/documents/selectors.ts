import { createSelector } from '@reduxjs/toolkit';

import type { Trip, TripDocument } from '../../api/trips';
import type { RootState } from '../reducers';
import { selectAccountDirectory } from '../session/selectors';
import { selectTrips } from '../trips/selectors';
import type { Download } from './slice';

export function getFileName({ id, version }: TripDocument): string {
  return `${id}.${version}.pdf`;
}

export const selectDocumentsDirectory = (state: RootState): string =>
  `${selectAccountDirectory(state)}/documents`;

export const selectDocuments = createSelector([selectTrips], trips =>
  trips.flatMap(trip => trip.documents),
);

export const selectDocument = (state: RootState, documentId: string): TripDocument | undefined =>
  selectDocuments(state).find(document => document.id === documentId);

/** The file of the current version if it is saved, otherwise that of an earlier version. */
export function selectSavedFileName(state: RootState, document: TripDocument): string | undefined {
  const fileNames = state.documents.fileNames ?? [];
  return (
    fileNames.find(name => name === getFileName(document)) ??
    fileNames.find(name => name.startsWith(`${document.id}.`))
  );
}

export const selectReadableFileName = (
  state: RootState,
  document: TripDocument,
): string | undefined =>
  state.documents.unreadableIds.includes(document.id)
    ? undefined
    : selectSavedFileName(state, document);

export const selectSavedDocumentCount = (state: RootState, trip: Trip): number =>
  trip.documents.filter(document => selectSavedFileName(state, document)).length;

export const selectDownload = (state: RootState, documentId: string): Download | undefined =>
  state.documents.downloads[documentId];
