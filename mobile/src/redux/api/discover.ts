import type { Recommendation } from '@fullspin/contract/discover';
import type { Page } from '@fullspin/contract/pages';

import { baseApi } from './baseApi';

export const discoverApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRecommendations: build.query<Page<Recommendation>, void>({
      query: () => ({ url: '/discover' }),
      providesTags: ['Discover'],
    }),
    dismissAlbum: build.mutation<void, string>({
      query: albumId => ({
        method: 'PUT',
        url: `/dismissals/${albumId}`,
        data: {},
      }),
      invalidatesTags: ['Discover'],
    }),
  }),
});

export const { useDismissAlbumMutation } = discoverApi;
