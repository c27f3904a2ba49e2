import type { Album } from '@fullspin/contract/albums';
import { createSelector } from '@reduxjs/toolkit';

import { albumsApi } from './api/albums';
import { selectCachedDiaryLogs } from './cachedDiary';
import { selectQueuedWrites } from './outbox/outboxSlice';
import type { RootState } from './types';

/** The albums of unsynced logs, then opened albums, then the cached Diary's; each group most recent first. */
export const selectKnownAlbums = createSelector(
  [
    (state: RootState) => state.offlineCache,
    selectQueuedWrites,
    selectCachedDiaryLogs,
  ],
  (cache, writes, diaryLogs): Album[] => {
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
    const albums = [
      ...queuedAlbums,
      ...openedAlbums,
      ...diaryLogs.map(({ album }) => album),
    ];
    return [...new Map(albums.map(album => [album.id, album])).values()];
  },
);
