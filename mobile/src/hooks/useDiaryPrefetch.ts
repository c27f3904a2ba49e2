import { useEffect } from 'react';

import { selectConnectionStatus } from '../redux/connection';
import { isDiaryPrefetchDue, prefetchDiary } from '../redux/prefetchDiary';
import { selectUserId } from '../redux/session';
import { useAppSelector, useAppStore } from './useAppStore';

/** Caches the Diary at start-up and on reconnection, at most once a day, so that it opens offline before a first visit. */
export const useDiaryPrefetch = (): void => {
  const { dispatch, getState } = useAppStore();
  const canPrefetch = useAppSelector(
    state =>
      selectUserId(state) !== null &&
      selectConnectionStatus(state) !== 'offline',
  );

  useEffect(() => {
    if (canPrefetch && isDiaryPrefetchDue(getState())) {
      dispatch(prefetchDiary());
    }
  }, [canPrefetch, dispatch, getState]);
};
