import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { Log } from '@fullspin/contract/logs';
import {
  applyDirectRating,
  applyLogStars,
  type Rating,
} from '@fullspin/contract/ratings';
import { createSelector } from '@reduxjs/toolkit';

import { albumsApi } from './api/albums';
import { getQueryKey } from './api/baseApi';
import { selectCachedDiaryLogs } from './cachedDiary';
import { selectCachedStars } from './cachedRatings';
import type { CachedResponse } from './offlineCache';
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

const UNKNOWN_TIMESTAMP = new Date(0).toISOString();

/** Returns the rating that `logs` give, unless a list showed other stars, which must then be a direct rating. */
const inferRating = (
  logs: Log[],
  listedStars: number | undefined,
): Rating | null => {
  const logRating = logs.reduce<Rating | null>(
    (rating, { id, stars, starsGivenAt: givenAt }) =>
      stars && givenAt && givenAt > (rating?.givenAt ?? '')
        ? applyLogStars(rating, id, { stars, givenAt })
        : rating,
    null,
  );
  return listedStars && listedStars !== logRating?.stars
    ? applyDirectRating({ stars: listedStars, givenAt: UNKNOWN_TIMESTAMP })
    : logRating;
};

const selectAlbumResponse = (
  state: RootState,
  albumId: string,
): CachedResponse | undefined =>
  state.offlineCache[getQueryKey(getAlbum.name, albumId)];

/** Until the album's own responses are cached, the history is derived from cached lists. */
export const selectAlbumHistory = createSelector(
  [
    selectAlbumResponse,
    (state: RootState, albumId: string) =>
      state.offlineCache[getQueryKey(getAlbumLogs.name, albumId)],
    selectCachedDiaryLogs,
    (state: RootState, albumId: string) =>
      selectAlbumResponse(state, albumId)
        ? undefined
        : selectCachedStars(state).get(albumId),
    (state: RootState) => state.outbox,
    (_state: RootState, albumId: string) => albumId,
  ],
  (
    albumResponse,
    logsResponse,
    diaryLogs,
    listedStars,
    outbox,
    albumId,
  ): AlbumHistory => {
    const includesLog = (log: Log): boolean => log.album.id === albumId;
    const logs = logsResponse
      ? projectLogs(
          logsResponse.data as Log[],
          getWritesSince(outbox, logsResponse.syncedCount),
          { hasNextPage: false, includesLog },
        )
      : diaryLogs.filter(includesLog);
    const rating = projectRating(
      albumId,
      albumResponse
        ? (albumResponse.data as AlbumDetails).viewerRating
        : inferRating(logs, listedStars),
      getWritesSince(outbox, albumResponse?.syncedCount ?? 0),
    );
    return { rating, logs, isComplete: Boolean(albumResponse && logsResponse) };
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
