import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { type ApiError, isAccessError, toApiError } from '../api/apiError';
import { getQueryKey } from '../redux/api/baseApi';
import { useAppSelector } from './useAppStore';
import { useHasPainted } from './useHasPainted';

export interface CachedResult<Data> {
  /** The latest response, or else the copy in the offline cache. */
  data: Data | undefined;
  /** The last request's failure. `data` can be set at the same time. */
  error: ApiError | undefined;
  queryKey: string;
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
}

/**
 * Combines an RTK Query result with the offline cache. `isSkipped` is true while no request
 * should start: for `skipToken`, and until a first frame with cached data is painted.
 */
export const useCachedResult = <Data>(
  endpointName: string,
  arg: unknown,
  result: QueryResult<Data>,
): CachedResult<Data> & { isSkipped: boolean } => {
  const queryKey = arg === skipToken ? '' : getQueryKey(endpointName, arg);
  const data = useAppSelector(
    state =>
      result.currentData ??
      (state.offlineCache[queryKey]?.data as Data | undefined),
  );
  const [wasCached] = useState(data !== undefined);
  const hasPainted = useHasPainted(wasCached);
  const error = result.isError ? toApiError(result.error) : undefined;
  return {
    data: error && isAccessError(error) ? undefined : data,
    error,
    queryKey,
    isSkipped: arg === skipToken || (wasCached && !hasPainted),
  };
};
