import type { Album } from '@fullspin/contract/albums';
import type {
  AddAlbumInput,
  AlbumResult,
  ArtistResult,
  SearchType,
} from '@fullspin/contract/catalogue';
import type { Page } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';

import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

export const catalogueApi = baseApi.injectEndpoints({
  endpoints: build => {
    // Each text has its own cache entry, so a late response cannot replace a newer one.
    const buildSearch = <Result>(type: SearchType) =>
      build.infiniteQuery<Page<Result>, string, Cursor>({
        ...definePagedQuery(q => ({
          url: '/catalogue/search',
          params: { q, type },
        })),
        providesTags: [type === 'user' ? 'Blocks' : 'Catalogue'],
        extraOptions: { offlineCache: 'none' },
      });

    return {
      searchAlbums: buildSearch<AlbumResult>('album'),
      searchArtists: buildSearch<ArtistResult>('artist'),
      searchUsers: buildSearch<User>('user'),
      addAlbum: build.mutation<Album, AddAlbumInput>({
        query: data => ({ method: 'POST', url: '/catalogue/albums', data }),
        invalidatesTags: ['Catalogue'],
      }),
    };
  },
});

export const { useAddAlbumMutation } = catalogueApi;
