import type { Album } from '@fullspin/contract/albums';
import { createSelector } from '@reduxjs/toolkit';

import { albumsApi } from './api/albums';
import { selectQueuedWrites } from './outbox/outboxSlice';
import type { RootState } from './types';

/** The albums that the user has opened or logged on this device, most recent first. */
export const selectKnownAlbums = createSelector(
  [(state: RootState) => state.offlineCache, selectQueuedWrites],
  (cache, writes): Album[] => {
    const queuedAlbums = writes
      .flatMap(({ operation }) =>
        'log' in operation ? operation.log.album : [],
      )
      .reverse();
    const openedAlbums = Object.entries(cache)
      .filter(([queryKey]) =>
        queryKey.startsWith(`${albumsApi.endpoints.getAlbum.name}(`),
      )
      .sort(([, a], [, b]) => b.savedAt - a.savedAt)
      .map(([, { data }]) => data as Album);
    const albums = [...queuedAlbums, ...openedAlbums];
    return [...new Map(albums.map(album => [album.id, album])).values()];
  },
);
