import { type AlbumHistory, selectAlbumHistory } from '../redux/albumHistory';
import { albumsApi } from '../redux/api/albums';
import { useAppSelector } from './useAppStore';

const REFETCH_OPTIONS = {
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
};

/** Returns what the device knows at once, and the server's answer when it arrives. */
export const useAlbumHistory = (albumId: string): AlbumHistory => {
  albumsApi.endpoints.getAlbum.useQuerySubscription(albumId, REFETCH_OPTIONS);
  albumsApi.endpoints.getAlbumLogs.useQuerySubscription(
    albumId,
    REFETCH_OPTIONS,
  );
  return useAppSelector(state => selectAlbumHistory(state, albumId));
};
