import type { Page } from '@fullspin/contract/pages';
import type {
  AlbumReview,
  AlbumReviewsQuery,
} from '@fullspin/contract/reviews';

import { getAlbumUrl } from './albums';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

export type ReviewSort = AlbumReviewsQuery['sort'];

export const reviewsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAlbumReviews: build.infiniteQuery<
      Page<AlbumReview>,
      { albumId: string; sort: ReviewSort },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { albumId, sort }, pageParam: cursor }) => ({
        url: `${getAlbumUrl(albumId)}/reviews`,
        params: { sort, cursor },
      }),
      providesTags: (_pages, _error, { albumId }) => [
        { type: 'Reviews', id: albumId },
      ],
    }),
  }),
});
