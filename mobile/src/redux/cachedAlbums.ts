import type { Album } from '@fullspin/contract/albums';

import type { RootState } from './types';

const findAlbum = (value: unknown, albumId: string): Album | undefined => {
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  if ('id' in value && 'coverUrl' in value && 'artistName' in value) {
    return value.id === albumId ? (value as Album) : undefined;
  }
  for (const child of Object.values(value)) {
    const album = findAlbum(child, albumId);
    if (album) {
      return album;
    }
  }
  return undefined;
};

/** Returns the album's facts from any response or write that embeds them. It scans, so call it once per screen. */
export const findCachedAlbum = (
  { api, offlineCache, outbox }: RootState,
  albumId: string,
): Album | undefined => findAlbum([api.queries, outbox, offlineCache], albumId);
