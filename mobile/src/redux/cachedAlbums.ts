import type { Album } from '@fullspin/contract/albums';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from './types';

const extractAlbums = (value: unknown): Album[] => {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return 'id' in value && 'coverUrl' in value && 'artistName' in value
    ? [value as Album]
    : Object.values(value).flatMap(extractAlbums);
};

/** Indexes the albums that a response or the outbox embeds, once for each version of it. */
const indexAlbums = weakMapMemoize(
  (source: unknown) =>
    new Map(extractAlbums(source).map(album => [album.id, album])),
);

/** Returns the album's facts from any response or write that embeds them. */
export const findCachedAlbum = (
  { api, offlineCache, outbox }: RootState,
  albumId: string,
): Album | undefined => {
  const source = [
    ...Object.values(api.queries).map(query => query?.data),
    outbox,
    ...Object.values(offlineCache).map(({ data }) => data),
  ].find(candidate => indexAlbums(candidate).has(albumId));
  return indexAlbums(source).get(albumId);
};

/** Every album in the offline cache or the outbox, once. */
export const selectCachedAlbums = createSelector(
  [
    (state: RootState) => state.offlineCache,
    (state: RootState) => state.outbox,
  ],
  (offlineCache, outbox): Album[] => {
    const sources = [
      outbox,
      ...Object.values(offlineCache).map(({ data }) => data),
    ];
    return [
      ...new Map(sources.flatMap(source => [...indexAlbums(source)])).values(),
    ];
  },
);
