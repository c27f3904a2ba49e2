import { lruMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo } from 'react';

import { type AlbumHistory, selectAlbumHistory } from '../redux/albumHistory';
import { albumsApi } from '../redux/api/albums';
import { selectIsMember } from '../redux/session';
import type { RootState } from '../redux/types';
import { isDeepEqual } from '../utils/isDeepEqual';
import { useAppSelector } from './useAppStore';
import { useFocusedSelector } from './useFocusedSelector';
import { useHasPainted } from './useHasPainted';

/** Returns what the device knows at once, and the server's answer when it arrives. A guest's history is empty. */
export const useAlbumHistory = (albumId: string): AlbumHistory => {
  const isMember = useAppSelector(selectIsMember);
  // Deferred, so that the requests do not delay the Log sheet's animation.
  const hasPainted = useDeferredValue(useHasPainted());
  const options = {
    skip: !isMember || !hasPainted,
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
  };
  albumsApi.endpoints.getAlbum.useQuerySubscription(albumId, options);
  albumsApi.endpoints.getAlbumLogs.useQuerySubscription(albumId, options);
  // The selector builds a new history on every outbox change, most of which leave this album alone.
  const selectHistory = useMemo(
    () =>
      lruMemoize((state: RootState) => selectAlbumHistory(state, albumId), {
        resultEqualityCheck: isDeepEqual,
      }),
    [albumId],
  );
  return useFocusedSelector(selectHistory);
};
