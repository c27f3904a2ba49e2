import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { Log } from '@fullspin/contract/logs';

import { baseApi } from './baseApi';
import { fetchAllPages } from './fetchAllPages';

/** `albumId` can come from a link, so it is escaped. */
export const getAlbumUrl = (albumId: string): string =>
  `/catalogue/albums/${encodeURIComponent(albumId)}`;

export const albumsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAlbum: build.query<AlbumDetails, string>({
      query: albumId => ({ url: getAlbumUrl(albumId) }),
      providesTags: (_album, _error, id) => [{ type: 'Album', id }],
    }),
    // Loads every page, because the rating rules need all of the user's logs of the album.
    getAlbumLogs: build.query<Log[], string>({
      queryFn: (albumId, _api, _options, baseQuery) =>
        fetchAllPages<Log>(baseQuery, `${getAlbumUrl(albumId)}/logs`),
      providesTags: (_logs, _error, id) => [{ type: 'Album', id }],
    }),
  }),
});
