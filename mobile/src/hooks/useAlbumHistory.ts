import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { type AlbumHistory, selectAlbumHistory } from '../redux/albumHistory';
import { albumsApi } from '../redux/api/albums';
import { selectIsMember } from '../redux/session';
import { useAppSelector } from './useAppStore';

/** The selector builds a new history on every outbox change, most of which leave this album alone. */
const isDeepEqual = (previous: AlbumHistory, next: AlbumHistory): boolean =>
  copyWithStructuralSharing(previous, next) === previous;

/** Returns what the device knows at once, and the server's answer when it arrives. A guest's history is empty. */
export const useAlbumHistory = (albumId: string): AlbumHistory => {
  const options = {
    skip: !useAppSelector(selectIsMember),
    refetchOnMountOrArgChange: true,
    refetchOnFocus: true,
    refetchOnReconnect: true,
  };
  albumsApi.endpoints.getAlbum.useQuerySubscription(albumId, options);
  albumsApi.endpoints.getAlbumLogs.useQuerySubscription(albumId, options);
  return useAppSelector(
    state => selectAlbumHistory(state, albumId),
    isDeepEqual,
  );
};
