import type {
  Follow,
  FollowDirection,
  FollowListUser,
} from '@fullspin/contract/follows';
import type { Page } from '@fullspin/contract/pages';

import { baseApi, type TagType } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';
import { getUserUrl } from './users';

/** What depends on whom the user follows. */
const FOLLOWEE_TAGS: TagType[] = ['Follows', 'Feed', 'Discover', 'Reviews'];

export const followsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getFollows: build.infiniteQuery<
      Page<FollowListUser>,
      { userId: string; direction: FollowDirection },
      Cursor
    >({
      ...definePagedQuery(({ userId, direction }) => ({
        url: `${getUserUrl(userId)}/${direction}`,
      })),
      providesTags: ['Follows'],
    }),
    getFollowRequests: build.infiniteQuery<Page<FollowListUser>, void, Cursor>({
      ...definePagedQuery(() => ({ url: '/follow-requests' })),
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
