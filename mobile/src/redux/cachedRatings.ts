import type { ArtistDetails } from '@fullspin/contract/artists';
import type { Page } from '@fullspin/contract/pages';
import type { RatedAlbum } from '@fullspin/contract/ratedAlbums';
import { createSelector } from '@reduxjs/toolkit';

import { artistsApi } from './api/artists';
import { diaryApi } from './api/diary';
import type { RootState } from './types';

const toStarsEntry = ({ album, stars }: RatedAlbum): [string, number] => [
  album.id,
  stars,
];

const getStarsEntries = (
  queryKey: string,
  data: unknown,
): [string, number][] => {
  if (queryKey.startsWith(`${artistsApi.endpoints.getArtist.name}(`)) {
    return Object.entries((data as ArtistDetails).viewerStars);
  }
  if (queryKey.startsWith(`${diaryApi.endpoints.getRatings.name}(`)) {
    return (data as { pages: Page<RatedAlbum>[] }).pages
      .flatMap(page => page.items)
      .map(toStarsEntry);
  }
  if (queryKey.startsWith(`${diaryApi.endpoints.getOfflineRatings.name}(`)) {
    return (data as RatedAlbum[]).map(toStarsEntry);
  }
  return [];
};

/** The user's stars by album id, from cached discographies and rating lists. The latest response wins. */
export const selectCachedStars = createSelector(
  (state: RootState) => state.offlineCache,
  (cache): Map<string, number> =>
    new Map(
      Object.entries(cache)
        .sort(([, a], [, b]) => a.savedAt - b.savedAt)
        .flatMap(([queryKey, { data }]) => getStarsEntries(queryKey, data)),
    ),
);
