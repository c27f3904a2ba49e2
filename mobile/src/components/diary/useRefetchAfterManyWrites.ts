import type { Page } from '@fullspin/contract/pages';
import { useEffect } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import type { PagedResource } from '../../hooks/usePagedResource';
import { selectResponseSyncedCount } from '../../redux/outbox/localWrites';

/** Below the number of synced writes that the outbox retains. */
const MAX_PROJECTED_WRITE_COUNT = 150;

/** For a resource that a sync does not invalidate: refetches it before its projection would lose a write. */
export const useRefetchAfterManyWrites = ({
  queryKey,
  isFetching,
  error,
  refetch,
}: PagedResource<Page<unknown>>): void => {
  const hasManyWrites = useAppSelector(
    state =>
      state.outbox.syncedCount - selectResponseSyncedCount(state, queryKey) >=
      MAX_PROJECTED_WRITE_COUNT,
  );
  const shouldRefetch = hasManyWrites && !isFetching && !error;
  useEffect(() => {
    if (shouldRefetch) {
      void refetch();
    }
  }, [shouldRefetch, refetch]);
};
