import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { LISTEN_LATER_QUERY_KEY } from './api/listenLater';

/** The bound on the cache's serialized size, in UTF-16 code units. */
export const OFFLINE_CACHE_MAX_SIZE = 4_000_000;
/** All keys are read in one SQLite statement, which binds at most 999 values before Android 12. */
const MAX_RESPONSE_COUNT = 900;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export interface CachedResponse {
  /** Absent if the endpoint opts out of the cache. */
  data?: unknown;
  /** The outbox's `syncedCount` when the request started. Later writes may be missing from `data`. */
  syncedCount: number;
  savedAt: number;
  size: number;
  isPinned: boolean;
}

/** The last response of each query, by query key. It outlives RTK Query's cache and the process. */
export type OfflineCacheState = Record<string, CachedResponse>;

/**
 * Drops expired responses, then the oldest unpinned ones, until both bounds hold.
 * Listen Later must open whole offline, so it is always kept and counts towards neither bound.
 */
const evictResponses = (
  { [LISTEN_LATER_QUERY_KEY]: listenLater, ...responses }: OfflineCacheState,
  now: number,
): OfflineCacheState => {
  const entriesByPriority = Object.entries(responses)
    .filter(
      ([, response]) =>
        response.isPinned || now - response.savedAt < MAX_AGE_MS,
    )
    .sort(
      ([, a], [, b]) =>
        Number(b.isPinned) - Number(a.isPinned) || b.savedAt - a.savedAt,
    )
    .slice(0, MAX_RESPONSE_COUNT);
  const retained: OfflineCacheState = listenLater
    ? { [LISTEN_LATER_QUERY_KEY]: listenLater }
    : {};
  let totalSize = 0;
  for (const [queryKey, response] of entriesByPriority) {
    if (totalSize + response.size <= OFFLINE_CACHE_MAX_SIZE) {
      totalSize += response.size;
      retained[queryKey] = response;
    }
  }
  return retained;
};

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {} as OfflineCacheState,
  reducers: {
    responseSaved: (
      state,
      {
        payload,
      }: PayloadAction<{ queryKey: string; response: CachedResponse }>,
    ) =>
      evictResponses(
        { ...original(state), [payload.queryKey]: payload.response },
        payload.response.savedAt,
      ),
    responseRemoved: (state, { payload: queryKey }: PayloadAction<string>) => {
      delete state[queryKey];
    },
  },
});

export const { responseSaved, responseRemoved } = offlineCacheSlice.actions;
