import { type ActionCreatorWithPayload, createAction, type Reducer } from '@reduxjs/toolkit';
import { call, put, type SagaGenerator, select } from 'typed-redux-saga';

import type { FetchIfChanged } from '../../api/conditional';
import { getStoreContext } from '../context';
import type { Resource } from './saga';

export interface ResourceState<Data> {
  /** Null until the first response. */
  data: Data | null;
  etag: string | null;
  /** When the server last confirmed `data`, in milliseconds. */
  checkedAt: number | null;
}

export interface CachedResource<Data> extends Resource {
  reducer: Reducer<ResourceState<Data>>;
  /** Replaces the copy with data that the app derived from another response. */
  replaced: ActionCreatorWithPayload<{ data: Data }>;
}

/** Declares read-only server data. Its reducer must be mounted under `name`. */
export function createResource<Data>(
  name: string,
  fetchIfChanged: FetchIfChanged<Data>,
): CachedResource<Data> {
  const initialState: ResourceState<Data> = { data: null, etag: null, checkedAt: null };
  const checked = createAction<Partial<ResourceState<Data>>>(`${name}/checked`);
  const replaced = createAction<{ data: Data }>(`${name}/replaced`);

  const reducer: Reducer<ResourceState<Data>> = (state = initialState, action) => {
    if (checked.match(action)) {
      return { ...state, ...action.payload };
    }
    if (replaced.match(action)) {
      return { ...state, data: action.payload.data, etag: null };
    }
    return state;
  };

  function* fetchLatest(): SagaGenerator<void> {
    const { client } = yield* getStoreContext();
    const etag = yield* select(
      (state: Record<string, ResourceState<Data>>) => state[name]?.etag ?? null,
    );
    const changedVersion = yield* call(() => fetchIfChanged(client, etag));
    yield* put(checked({ ...changedVersion, checkedAt: Date.now() }));
  }

  return { name, reducer, replaced, fetchLatest };
}
