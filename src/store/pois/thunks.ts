import { type Place, searchPlaces } from '../../api/places';
import type { Coordinates } from '../../lib/coordinates';
import type { AppThunk } from '../context';

export function findPlaces(
  query: string,
  origin: Coordinates,
  signal: AbortSignal,
): AppThunk<Promise<Place[]>> {
  return (_dispatch, _getState, { client }) => searchPlaces(client, query, origin, signal);
}
