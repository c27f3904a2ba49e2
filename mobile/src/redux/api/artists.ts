import type { Album } from '@fullspin/contract/albums';
import type { ArtistDetails } from '@fullspin/contract/artists';
import { LIMITS } from '@fullspin/contract/limits';
import type { Page } from '@fullspin/contract/pages';

import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

const getArtistUrl = (artistId: string): string =>
  `/catalogue/artists/${encodeURIComponent(artistId)}`;

export const artistsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getArtist: build.query<ArtistDetails, string>({
      query: artistId => ({ url: getArtistUrl(artistId) }),
      providesTags: ['Ratings'],
    }),
    getArtistAlbums: build.infiniteQuery<Page<Album>, string, Cursor>({
      ...definePagedQuery(artistId => ({
        url: `${getArtistUrl(artistId)}/albums`,
        params: { limit: LIMITS.pageMaxSize },
      })),
      providesTags: ['Album'],
    }),
  }),
});
