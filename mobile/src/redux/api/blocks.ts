import type { Page } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';

import { ALL_TAGS, baseApi } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

export const blocksApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getBlockedUsers: build.infiniteQuery<Page<User>, void, Cursor>({
      ...definePagedQuery(() => ({ url: '/blocks' })),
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

export const { useBlockUserMutation } = blocksApi;
