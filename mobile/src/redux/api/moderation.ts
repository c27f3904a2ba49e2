import type {
  HiddenTarget,
  OpenReport,
  Resolution,
} from '@fullspin/contract/moderation';
import type { Page } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';
import type { CreateReportInput, Report } from '@fullspin/contract/reports';

import { baseApi, CURSOR_PAGINATION, type TagType } from './baseApi';

const MODERATED_TAGS: TagType[] = [
  'Reports',
  'Feed',
  'Lists',
  'Messages',
  'Reviews',
  'User',
];

/** Reported content can be private, so these pages are never stored on the device. */
const createQueueEndpoint = (url: string) =>
  ({
    query: ({ pageParam }: { pageParam: string | null }) => ({
      url,
      params: { cursor: pageParam },
    }),
    infiniteQueryOptions: CURSOR_PAGINATION,
    extraOptions: { offlineCache: 'none' },
    providesTags: ['Reports'],
  }) as const;

export const moderationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation<Report, CreateReportInput>({
      query: data => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Reports'],
    }),
    getOpenReports: build.infiniteQuery<Page<OpenReport>, void, string | null>(
      createQueueEndpoint('/moderation/reports'),
    ),
    getHiddenTargets: build.infiniteQuery<
      Page<HiddenTarget>,
      void,
      string | null
    >(createQueueEndpoint('/moderation/hidden')),
    getSuspendedUsers: build.infiniteQuery<Page<User>, void, string | null>(
      createQueueEndpoint('/moderation/suspensions'),
    ),
    resolveReport: build.mutation<Report, Resolution & { reportId: string }>({
      query: ({ reportId, ...data }) => ({
        method: 'POST',
        url: `/moderation/reports/${reportId}/resolution`,
        data,
      }),
      invalidatesTags: MODERATED_TAGS,
    }),
    restoreTarget: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/moderation/hidden/${id}` }),
      invalidatesTags: MODERATED_TAGS,
    }),
    endSuspension: build.mutation<void, string>({
      query: userId => ({
        method: 'DELETE',
        url: `/moderation/suspensions/${userId}`,
      }),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useCreateReportMutation,
  useResolveReportMutation,
  useRestoreTargetMutation,
  useEndSuspensionMutation,
} = moderationApi;
