import { isAction, type Middleware } from '@reduxjs/toolkit';

import { type ApiError, isAccessError } from '../api/apiError';
import { baseApi, type EndpointOptions } from './api/baseApi';
import { responseRemoved, responseSaved } from './offlineCache';
import type { RootState } from './types';

const MAX_SAVED_PAGE_COUNT = 5;
const RESPONSE_OVERHEAD_SIZE = 500;

interface QueryAction {
  type: string;
  payload: unknown;
  meta: {
    requestId: string;
    requestStatus: 'pending' | 'fulfilled' | 'rejected';
    baseQueryMeta?: EndpointOptions;
    arg: { queryCacheKey: string; direction?: string };
  };
}

const isQueryAction = (action: unknown): action is QueryAction =>
  isAction(action) &&
  action.type.startsWith(`${baseApi.reducerPath}/executeQuery/`);

const truncatePages = (data: unknown): unknown =>
  typeof data === 'object' &&
  data !== null &&
  'pages' in data &&
  Array.isArray(data.pages)
    ? { pages: data.pages.slice(0, MAX_SAVED_PAGE_COUNT) }
    : data;

/** Copies each query's result to the offline cache. */
export const offlineCacheMiddleware: Middleware<object, RootState> = ({
  dispatch,
  getState,
}) => {
  const syncedCountsByRequestId = new Map<string, number>();

  const handleQueryAction = ({ payload, meta }: QueryAction): void => {
    const { queryCacheKey: queryKey, direction } = meta.arg;
    const { api, offlineCache, outbox } = getState();
    if (meta.requestStatus === 'pending') {
      // Fetching a further page leaves the earlier pages as old as they were.
      const earlierCount = direction
        ? offlineCache[queryKey]?.syncedCount
        : undefined;
      syncedCountsByRequestId.set(
        meta.requestId,
        earlierCount ?? outbox.syncedCount,
      );
      return;
    }

    const syncedCount = syncedCountsByRequestId.get(meta.requestId);
    syncedCountsByRequestId.delete(meta.requestId);
    // After an account switch, a request that was in flight has no cache entry.
    if (
      syncedCount === undefined ||
      api.queries[queryKey]?.requestId !== meta.requestId
    ) {
      return;
    }
    if (meta.requestStatus === 'fulfilled') {
      const policy = meta.baseQueryMeta?.offlineCache;
      const data = policy === 'none' ? undefined : truncatePages(payload);
      const json = JSON.stringify(data) ?? '';
      const size = RESPONSE_OVERHEAD_SIZE + json.length;
      const response = {
        data,
        syncedCount,
        size,
        savedAt: Date.now(),
        isPinned: policy === 'pinned',
      };
      dispatch(responseSaved({ queryKey, response }));
    } else if (payload && isAccessError(payload as ApiError)) {
      dispatch(responseRemoved(queryKey));
    }
  };

  return next => action => {
    const result = next(action);
    if (isQueryAction(action)) {
      handleQueryAction(action);
    }
    return result;
  };
};
