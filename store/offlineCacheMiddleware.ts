import { isFulfilled, isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { isRetryableError } from '@/services/api/apiError';
import type { CachedQuery, OfflineCache } from '@/services/offlineCache';
import type { Bounds } from '@/utils/geo';

import { queriesRestored, type QueryEntries } from './baseApi';
import type { AppThunk, RootState } from './rootReducer';

/**
 * Copies responses into the offline cache, and gives a query its last data when the server cannot be reached. RTK Query
 * alone cannot: it drops an entry that no screen uses after a minute, and at once when its tag is invalidated.
 */
export function createOfflineCacheMiddleware(offlineCache: OfflineCache): Middleware<object, RootState> {
  return (store) => (next) => (action) => {
    const result = next(action);
    if (isFulfilled(action)) {
      copyStateToCache(store.getState(), offlineCache);
    } else if (isRejectedWithValue(action) && isRetryableError(action.payload)) {
      store.dispatch(queriesRestored(fillFailedQueries(store.getState(), offlineCache)));
    }
    return result;
  };
}

/** Puts every cached query into the store, so that the first render of a cold start has data. */
export function restoreCachedQueries(): AppThunk {
  return (dispatch, _, { offlineCache }) => {
    const entries = Object.entries(offlineCache.getQueries()).map(([cacheKey, query]) => [
      cacheKey,
      { ...query, status: QueryStatus.fulfilled },
    ]);
    dispatch(queriesRestored(Object.fromEntries(entries) as QueryEntries));
  };
}

/** Saves without the usual delay, including the changes that live events made to query data. */
export function saveOfflineCache(): AppThunk<Promise<void>> {
  return (_, getState, { offlineCache }) => {
    copyStateToCache(getState(), offlineCache);
    return offlineCache.saveEntries();
  };
}

/** A query without tags, such as an address search, is not cached. */
function copyStateToCache({ api, session }: RootState, offlineCache: OfflineCache): void {
  if (!session.account) return;
  const queries: Record<string, CachedQuery> = {};
  for (const [cacheKey, tags] of Object.entries(api.provided.keys)) {
    const entry = api.queries[cacheKey];
    if (tags.length === 0 || entry?.endpointName === undefined || entry.fulfilledTimeStamp === undefined) continue;
    const { endpointName, originalArgs, data, fulfilledTimeStamp } = entry;
    if (!isFilterArgument(originalArgs)) queries[cacheKey] = { endpointName, originalArgs, data, fulfilledTimeStamp };
  }
  offlineCache.updateEntries(session.account, queries);
}

/** Each search text and map viewport is an entry of its own, and together they would evict the screens' data. */
function isFilterArgument(argument: unknown): boolean {
  const { query, south } = (argument ?? {}) as Partial<Bounds> & { query?: string };
  return Boolean(query) || south !== undefined;
}

function fillFailedQueries({ api }: RootState, offlineCache: OfflineCache): QueryEntries {
  const cachedQueries = offlineCache.getQueries();
  const entries = Object.entries(api.queries)
    .filter(([, entry]) => entry?.status === QueryStatus.rejected && isRetryableError(entry.error))
    .filter(([cacheKey, entry]) => entry?.data === undefined && cacheKey in cachedQueries)
    .map(([cacheKey, entry]) => [cacheKey, { ...entry, ...cachedQueries[cacheKey] }]);
  return Object.fromEntries(entries) as QueryEntries;
}
