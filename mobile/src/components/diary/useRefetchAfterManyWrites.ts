import { useEffect } from 'react';

import type { Resource } from '../../hooks/useResource';

/** Below the number of synced writes that the outbox retains. */
const MAX_PROJECTED_WRITE_COUNT = 150;

/** For a resource that a sync does not invalidate: refetches it before its projection would lose a write. */
export const useRefetchAfterManyWrites = ({
  localWrites,
  isFetching,
  error,
  refetch,
}: Resource<unknown>): void => {
  const syncedWrites = localWrites.filter(({ status }) => status === 'synced');
  const shouldRefetch =
    syncedWrites.length >= MAX_PROJECTED_WRITE_COUNT && !isFetching && !error;
  useEffect(() => {
    if (shouldRefetch) {
      void refetch();
    }
  }, [shouldRefetch, refetch]);
};
