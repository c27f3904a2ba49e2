import type { Page } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';

import { ALL_TAGS, baseApi, CURSOR_PAGINATION } from './baseApi';

export const blocksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getBlockedUsers: build.infiniteQuery<Page<User>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/blocks',
        params: { cursor: pageParam },
      }),
      providesTags: ['Blocks'],
    }),
    blockUser: build.mutation<void, string>({
      query: userId => ({ method: 'POST', url: '/blocks', data: { userId } }),
      invalidatesTags: ALL_TAGS,
    }),
    unblockUser: build.mutation<void, string>({
      query: userId => ({ method: 'DELETE', url: `/blocks/${userId}` }),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const { useBlockUserMutation, useUnblockUserMutation } = blocksApi;
