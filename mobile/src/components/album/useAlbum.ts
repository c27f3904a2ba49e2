import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { Album } from '@fullspin/contract/albums';
import { useDeferredValue, useMemo } from 'react';

import { isAccessError } from '../../api/apiError';
import { useAppStore } from '../../hooks/useAppStore';
import { type Resource, useResource } from '../../hooks/useResource';
import { albumsApi } from '../../redux/api/albums';
import { findCachedAlbum } from '../../redux/cachedAlbums';
import { projectAlbumDetails } from '../../redux/outbox/albumProjections';

/** `data` includes the user's unsynced rating. */
export interface AlbumResource extends Resource<AlbumDetails> {
  /** Known before `data` if a list has shown the album, so that it can be logged at once or offline. */
  album: Album | undefined;
}

export const useAlbum = (albumId: string): AlbumResource => {
  const { getState } = useAppStore();
  const resource = useResource(albumsApi.endpoints.getAlbum, albumId);
  const { data, error } = resource;
  // Deferred, so that the tapped star or Save responds before the totals render.
  const localWrites = useDeferredValue(resource.localWrites);
  const album = useMemo(
    () => data ?? findCachedAlbum(getState(), albumId),
    [albumId, data, getState],
  );
  return {
    ...resource,
    data: useMemo(
      () => data && projectAlbumDetails(data, localWrites),
      [data, localWrites],
    ),
    album: error && isAccessError(error) ? undefined : album,
  };
};
