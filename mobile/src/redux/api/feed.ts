import type { FeedItem } from '@fullspin/contract/feed';
import type { CommonFriend } from '@fullspin/contract/follows';
import type { Page } from '@fullspin/contract/pages';
import type { SuggestedUser } from '@fullspin/contract/users';

import { baseApi, CURSOR_PAGINATION } from './baseApi';

export const feedApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFeed: build.infiniteQuery<Page<FeedItem>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/feed',
        params: { cursor: pageParam },
      }),
      providesTags: ['Feed'],
      extraOptions: { offlineCache: 'pinned' },
    }),
    getCommonFriends: build.query<Page<CommonFriend>, void>({
      query: () => ({ url: '/feed/common-friends' }),
      providesTags: ['Feed'],
    }),
    getSuggestedUsers: build.query<Page<SuggestedUser>, void>({
      query: () => ({ url: '/feed/suggestions' }),
      providesTags: ['Follows'],
    }),
  }),
});
