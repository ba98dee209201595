import { useEffect, useEffectEvent, useState } from 'react';

import type { Place } from '../../api/places';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Coordinates } from '../../lib/coordinates';
import { selectIsOnline } from '../../store/network/slice';
import { findPlaces } from '../../store/pois/thunks';

const DEBOUNCE_MS = 250;

export type PlaceSearch =
  | { status: 'searching' }
  | { status: 'failed'; retrySearch(): void }
  | { status: 'succeeded'; places: Place[] };

/** Keeps the previous results while the next query runs. */
export function usePlaceSearch(query: string, origin: Coordinates): PlaceSearch {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [search, setSearch] = useState<PlaceSearch>({ status: 'searching' });
  const [retryCount, setRetryCount] = useState(0);

  function retrySearch(): void {
    setSearch({ status: 'searching' });
    setRetryCount(retryCount + 1);
  }

  const runSearch = useEffectEvent(async (signal: AbortSignal) => {
    const places = await dispatch(findPlaces(query, origin, signal)).catch(() => null);
    if (!signal.aborted) {
      setSearch(places ? { status: 'succeeded', places } : { status: 'failed', retrySearch });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => runSearch(controller.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [query, isOnline, retryCount]);

  return search;
}
