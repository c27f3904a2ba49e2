import { useEffect } from 'react';

import { usersApi } from '../redux/api/users';
import { selectUserId } from '../redux/session';
import { useAppSelector } from './useAppStore';

/** Caches the user's own profile at start-up, so that its tab opens offline before a first visit. */
export const useOwnProfilePrefetch = (): void => {
  const userId = useAppSelector(selectUserId);
  const prefetchUser = usersApi.usePrefetch('getUser');
  useEffect(() => {
    if (userId !== null) {
      prefetchUser(userId);
    }
  }, [prefetchUser, userId]);
};
