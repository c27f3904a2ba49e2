import { type ApiError, isAccessError, toApiError } from '../api/apiError';
import { useAppSelector } from './useAppStore';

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

/** Combines an RTK Query result with the offline cache. */
export const useCachedResult = <Data>(
  queryKey: string,
  result: QueryResult<Data>,
): CachedResult<Data> => {
  const data = useAppSelector(
    state =>
      result.currentData ??
      (state.offlineCache[queryKey]?.data as Data | undefined),
  );
  const error = result.isError ? toApiError(result.error) : undefined;
  return {
    data: error && isAccessError(error) ? undefined : data,
    error,
    queryKey,
  };
};
