import { useMemo } from 'react';

import {
  createWritesSelector,
  selectResponseSyncedCount,
} from '../redux/outbox/localWrites';
import type { Operation } from '../redux/outbox/operations';
import type { Write } from '../redux/outbox/outboxSlice';
import { useFocusedSelector } from './useFocusedSelector';

/** Listen Later and chat apply their own writes in selectors. */
const isDiaryOperation = (operation: Operation): boolean =>
  !('item' in operation || 'message' in operation);

/**
 * Returns the user's writes that a resource's data may not include, oldest first.
 * Apply them with a projection. `includesOperation` must keep its identity between renders.
 */
export const useLocalWrites = (
  { queryKey }: { queryKey: string },
  includesOperation = isDiaryOperation,
): Write[] => {
  const selectWrites = useMemo(
    () =>
      createWritesSelector(
        state => selectResponseSyncedCount(state, queryKey),
        includesOperation,
      ),
    [includesOperation, queryKey],
  );
  return useFocusedSelector(selectWrites);
};
