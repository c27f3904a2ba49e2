import type {
  Follow,
  FollowDirection,
  FollowListUser,
} from '@fullspin/contract/follows';
import type { Page } from '@fullspin/contract/pages';

import { baseApi, CURSOR_PAGINATION, type TagType } from './baseApi';

/** What depends on whom the user follows. */
const FOLLOWEE_TAGS: TagType[] = ['Follows', 'Feed', 'Discover', 'Reviews'];

export const followsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFollows: build.infiniteQuery<
      Page<FollowListUser>,
      { userId: string; direction: FollowDirection },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { userId, direction }, pageParam }) => ({
        url: `/users/${encodeURIComponent(userId)}/${direction}`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Follows'],
    }),
    getFollowRequests: build.infiniteQuery<
      Page<FollowListUser>,
      void,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/follow-requests',
        params: { cursor: pageParam },
      }),
      providesTags: ['Follows'],
    }),
    followUser: build.mutation<Follow, string>({
      query: userId => ({ method: 'POST', url: '/follows', data: { userId } }),
      invalidatesTags: FOLLOWEE_TAGS,
    }),
    unfollowUser: build.mutation<void, string>({
      query: userId => ({ method: 'DELETE', url: `/follows/${userId}` }),
      invalidatesTags: FOLLOWEE_TAGS,
    }),
    acceptFollowRequest: build.mutation<void, string>({
      query: userId => ({
        method: 'POST',
        url: `/follow-requests/${userId}/accept`,
        data: {},
      }),
      invalidatesTags: ['Follows'],
    }),
    removeFollower: build.mutation<void, string>({
      query: userId => ({ method: 'DELETE', url: `/followers/${userId}` }),
      invalidatesTags: ['Follows'],
    }),
  }),
});

export const {
  useFollowUserMutation,
  useUnfollowUserMutation,
  useAcceptFollowRequestMutation,
  useRemoveFollowerMutation,
} = followsApi;
