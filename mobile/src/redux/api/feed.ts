import type { FeedItem } from '@fullspin/contract/feed';
import type { CommonFriend } from '@fullspin/contract/follows';
import type { Page } from '@fullspin/contract/pages';
import type { SuggestedUser } from '@fullspin/contract/users';

import { baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

export const feedApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFeed: build.infiniteQuery<Page<FeedItem>, void, Cursor>({
      ...definePagedQuery(() => ({ url: '/feed' })),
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
