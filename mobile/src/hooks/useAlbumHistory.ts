import { type AlbumHistory, selectAlbumHistory } from '../redux/albumHistory';
import { albumsApi } from '../redux/api/albums';
import { selectIsMember } from '../redux/session';
import { isDeepEqual } from '../utils/isDeepEqual';
import { useAppSelector } from './useAppStore';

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
  // The selector builds a new history on every outbox change, most of which leave this album alone.
  return useAppSelector(
    state => selectAlbumHistory(state, albumId),
    isDeepEqual,
  );
};
