import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import { LIMITS } from '@fullspin/contract/limits';
import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';

import { baseApi } from './baseApi';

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
      queryFn: async (albumId, _api, _options, baseQuery) => {
        const logs: Log[] = [];
        let cursor: string | null = null;
        do {
          const { data, error } = await baseQuery({
            url: `${getAlbumUrl(albumId)}/logs`,
            params: { cursor, limit: LIMITS.pageMaxSize },
          });
          if (error) {
            return { error };
          }
          const page = data as Page<Log>;
          logs.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: logs };
      },
      providesTags: (_logs, _error, id) => [{ type: 'Album', id }],
    }),
  }),
});
