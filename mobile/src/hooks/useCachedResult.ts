import { useMemo } from 'react';

import { type ApiError, isAccessError, toApiError } from '../api/apiError';
import {
  createWritesSelector,
  selectResponseSyncedCount,
} from '../redux/outbox/localWrites';
import type { Operation } from '../redux/outbox/operations';
import type { Write } from '../redux/outbox/outboxSlice';
import { useAppSelector } from './useAppStore';
import { useFocusedSelector } from './useFocusedSelector';

export interface CachedResult<Data> {
  /** The latest response, or else the copy in the offline cache. */
  data: Data | undefined;
  /** The last request's failure. `data` can be set at the same time. */
  error: ApiError | undefined;
  isFetching: boolean;
  /** The user's log, rating and review writes that `data` may not include, oldest first. Apply them with a projection. */
  localWrites: Write[];
  queryKey: string;
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
}

/** Listen Later and chat apply their own writes in selectors. */
const isDiaryOperation = (operation: Operation): boolean =>
  !('item' in operation || 'message' in operation);

/** Combines an RTK Query result with the offline cache and the outbox. */
export const useCachedResult = <Data>(
  queryKey: string,
  result: QueryResult<Data>,
): CachedResult<Data> => {
  const data = useAppSelector(
    state =>
      result.currentData ??
      (state.offlineCache[queryKey]?.data as Data | undefined),
  );
  const selectLocalWrites = useMemo(
    () =>
      createWritesSelector(
        state => selectResponseSyncedCount(state, queryKey),
        isDiaryOperation,
      ),
    [queryKey],
  );
  const localWrites = useFocusedSelector(selectLocalWrites);

  const error = result.isError ? toApiError(result.error) : undefined;
  return {
    data: error && isAccessError(error) ? undefined : data,
    error,
    isFetching: result.isFetching,
    localWrites,
    queryKey,
  };
};
