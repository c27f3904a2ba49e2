import { useMemo } from 'react';

import { type ApiError, isAccessError, toApiError } from '../api/apiError';
import { getWritesSince, type Write } from '../redux/outbox/outboxSlice';
import { useAppSelector } from './useAppStore';

export interface CachedResult<Data> {
  /** The latest response, or else the copy in the offline cache. */
  data: Data | undefined;
  /** The last request's failure. `data` can be set at the same time. */
  error: ApiError | undefined;
  isFetching: boolean;
  /** The user's writes that `data` may not include, oldest first. Apply them with a projection. */
  localWrites: Write[];
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
}

/** Combines an RTK Query result with the offline cache and the outbox. */
export const useCachedResult = <Data>(
  queryKey: string,
  result: QueryResult<Data>,
): CachedResult<Data> => {
  const cachedResponse = useAppSelector(state => state.offlineCache[queryKey]);
  const outbox = useAppSelector(state => state.outbox);
  const syncedCount = cachedResponse?.syncedCount ?? outbox.syncedCount;
  const localWrites = useMemo(
    () => getWritesSince(outbox, syncedCount),
    [outbox, syncedCount],
  );

  const error = result.isError ? toApiError(result.error) : undefined;
  const data = result.currentData ?? (cachedResponse?.data as Data | undefined);
  return {
    data: error && isAccessError(error) ? undefined : data,
    error,
    isFetching: result.isFetching,
    localWrites,
  };
};
