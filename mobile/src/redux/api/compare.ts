import type { Comparison, FollowedRating } from '@fullspin/contract/compare';
import type { Page } from '@fullspin/contract/pages';

import { baseApi, CURSOR_PAGINATION } from './baseApi';

export const compareApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getComparison: build.infiniteQuery<Comparison, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/compare/${encodeURIComponent(userId)}`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Ratings', 'Follows'],
    }),
    getFollowedRatings: build.infiniteQuery<
      Page<FollowedRating>,
      string,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: albumId, pageParam }) => ({
        url: `/catalogue/albums/${encodeURIComponent(albumId)}/followed-ratings`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Follows'],
    }),
  }),
});
