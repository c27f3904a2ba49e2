import { useEffect } from 'react';

import { getListenLater } from '../redux/api/listenLater';
import { selectUserId } from '../redux/session';
import { useAppSelector } from './useAppStore';

/** The outbox retains a bounded number of synced writes, so the list reloads before any is dropped. */
const WRITE_COUNT_PER_RELOAD = 50;

/** Loads the list at start-up and keeps it current, whether or not its tab is ever opened. */
export const useListenLaterSync = (): void => {
  const isMember = useAppSelector(selectUserId) !== null;
  const reloadIndex = useAppSelector(state =>
    Math.floor(state.outbox.syncedCount / WRITE_COUNT_PER_RELOAD),
  );
  const { refetch } = getListenLater.useQuerySubscription(undefined, {
    skip: !isMember,
    refetchOnFocus: true,
    refetchOnReconnect: true,
  });

  useEffect(() => {
    if (isMember) {
      void refetch();
    }
  }, [isMember, refetch, reloadIndex]);
};
