import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { Log } from '@fullspin/contract/logs';
import type { Rating } from '@fullspin/contract/ratings';
import { createSelector } from '@reduxjs/toolkit';

import { albumsApi } from './api/albums';
import { getQueryKey } from './api/baseApi';
import { projectRating } from './outbox/albumProjections';
import { getWritesSince } from './outbox/outboxSlice';
import { type LocalLog, projectLogs } from './outbox/projections';
import type { AppThunk, RootState } from './types';

const REFRESH_TIMEOUT_MS = 2000;

const { getAlbum, getAlbumLogs } = albumsApi.endpoints;

/** The user's rating and logs of one album, including writes in the outbox. */
export interface AlbumHistory {
  rating: Rating | null;
  /** Latest listen first. */
  logs: LocalLog[];
  /** False if the album was never loaded, so the server may have a rating or further logs. */
  isComplete: boolean;
}

export const selectAlbumHistory = createSelector(
  [
    (state: RootState) => state.offlineCache,
    (state: RootState) => state.outbox,
    (_state: RootState, albumId: string) => albumId,
  ],
  (cache, outbox, albumId): AlbumHistory => {
    const albumResponse = cache[getQueryKey(getAlbum.name, albumId)];
    const logsResponse = cache[getQueryKey(getAlbumLogs.name, albumId)];
    const album = albumResponse?.data as AlbumDetails | undefined;
    const logs = logsResponse?.data as Log[] | undefined;
    return {
      rating: projectRating(
        albumId,
        album?.viewerRating ?? null,
        getWritesSince(outbox, albumResponse?.syncedCount ?? 0),
      ),
      logs: projectLogs(
        logs ?? [],
        getWritesSince(outbox, logsResponse?.syncedCount ?? 0),
        {
          hasNextPage: false,
          includesLog: log => log.album.id === albumId,
        },
      ),
      isComplete: Boolean(album && logs),
    };
  },
);

/** Reloads the album's history. Resolves when it has loaded or failed, or after a short timeout. */
export const refreshAlbumHistory =
  (albumId: string): AppThunk<Promise<unknown>> =>
  dispatch => {
    const options = { subscribe: false, forceRefetch: true };
    return Promise.race([
      Promise.all([
        dispatch(getAlbum.initiate(albumId, options)),
        dispatch(getAlbumLogs.initiate(albumId, options)),
      ]),
      new Promise<void>(resolve => setTimeout(resolve, REFRESH_TIMEOUT_MS)),
    ]);
  };
