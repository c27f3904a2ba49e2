import { createSelector } from '@reduxjs/toolkit';

import { artistsApi } from './api/artists';
import { getQueryKey } from './api/baseApi';
import {
  createWritesSelector,
  selectResponseSyncedCount,
} from './outbox/localWrites';
import { projectArtistStars } from './outbox/ratingProjections';
import type { RootState } from './types';

/** Returns the user's stars by album id. */
export type ArtistStarsSelector = (state: RootState) => Record<string, number>;

/** Creates a selector that applies the local writes to `serverStars`, from the artist's response. */
export const createArtistStarsSelector = (
  artistId: string,
  serverStars: Record<string, number> = {},
): ArtistStarsSelector => {
  const queryKey = getQueryKey(artistsApi.endpoints.getArtist.name, artistId);
  const selectWrites = createWritesSelector(
    state => selectResponseSyncedCount(state, queryKey),
    operation => 'ratingChange' in operation,
  );
  return createSelector(selectWrites, writes =>
    projectArtistStars(artistId, serverStars, writes),
  );
};
