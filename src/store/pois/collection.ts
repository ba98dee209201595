import { createSelector } from '@reduxjs/toolkit';

import { deletePoi, fetchPois, type Poi, putPoi } from '../../api/pois';
import type { RootState } from '../reducers';
import { createCollection } from '../sync/createCollection';

export const MAX_POI_COUNT = 50;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

export const poiCollection = createCollection<Poi>({
  name: 'pois',
  queueName: 'records',
  fetchRecords: fetchPois,
  sendEntry: ({ record, isDeleted, updatedAt }, { client }) =>
    isDeleted
      ? deletePoi(client, record.id, { tripId: record.tripId, updatedAt })
      : putPoi(client, record.id, { ...record, updatedAt }),
  getContentText: poi => `${poi.name}\n${poi.note}`.trim(),
});

export const selectTripPois = createSelector(
  [poiCollection.selectRecords, (_state: RootState, tripId: string) => tripId],
  (pois, tripId) =>
    pois
      .filter(poi => poi.tripId === tripId)
      .sort((first, second) => first.name.localeCompare(second.name)),
);
