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

/** Omits the totals, so that a new rating does not change the album that each review receives. */
const toAlbum = ({
  id,
  title,
  artistId,
  artistName,
  releaseDate,
  genre,
  coverUrl,
}: AlbumDetails): Album => ({
  id,
  title,
  artistId,
  artistName,
  releaseDate,
  genre,
  coverUrl,
});

export const useAlbum = (albumId: string): AlbumResource => {
  const { getState } = useAppStore();
  const resource = useResource(albumsApi.endpoints.getAlbum, albumId);
  const { data, error } = resource;
  const album = useMemo(
    () => (data ? toAlbum(data) : findCachedAlbum(getState(), albumId)),
    [albumId, data, getState],
  );
  return {
    ...resource,
    album: error && isAccessError(error) ? undefined : album,
  };
};
