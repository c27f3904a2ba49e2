import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getListenLater } from '../redux/api/listenLater';
import { selectIsMember } from '../redux/session';
import { useAppSelector, useAppStore } from './useAppStore';

/** The outbox retains a bounded number of synced writes, so the list reloads before any is dropped. */
const WRITE_COUNT_PER_RELOAD = 50;
/** A reload requests every page, so a return to the foreground skips it while the list is this recent. */
const MAX_AGE_MS = 5 * 60_000;

/** Loads the list at start-up and keeps it current, whether or not its tab is ever opened. */
export const useListenLaterSync = (): void => {
  const { getState } = useAppStore();
  const isMember = useAppSelector(selectIsMember);
  const reloadIndex = useAppSelector(state =>
    Math.floor(state.outbox.syncedCount / WRITE_COUNT_PER_RELOAD),
  );
  const { refetch } = getListenLater.useQuerySubscription(undefined, {
    skip: !isMember,
    refetchOnReconnect: true,
  });

  useEffect(() => {
    if (isMember) {
      void refetch();
    }
  }, [isMember, refetch, reloadIndex]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      const { fulfilledTimeStamp = 0 } = getListenLater.select()(getState());
      const isStale = Date.now() - fulfilledTimeStamp > MAX_AGE_MS;
      if (isMember && appState === 'active' && isStale) {
        void refetch();
      }
    });
    return () => subscription.remove();
  }, [getState, isMember, refetch]);
};
