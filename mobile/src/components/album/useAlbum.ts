import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { Album } from '@fullspin/contract/albums';
import { useMemo } from 'react';

import { isAccessError } from '../../api/apiError';
import { useAppStore } from '../../hooks/useAppStore';
import { type Resource, useResource } from '../../hooks/useResource';
import { albumsApi } from '../../redux/api/albums';
import { findCachedAlbum } from '../../redux/cachedAlbums';

export interface AlbumResource extends Resource<AlbumDetails> {
  /** Known before `data` if a list has shown the album, so that it can be logged at once or offline. */
  album: Album | undefined;
}

export const useAlbum = (albumId: string): AlbumResource => {
  const { getState } = useAppStore();
  const resource = useResource(albumsApi.endpoints.getAlbum, albumId);
  const { data, error } = resource;
  const album = useMemo(
    () => data ?? findCachedAlbum(getState(), albumId),
    [albumId, data, getState],
  );
  return {
    ...resource,
    album: error && isAccessError(error) ? undefined : album,
  };
};
