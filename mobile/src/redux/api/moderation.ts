import type {
  HiddenTarget,
  OpenReport,
  Resolution,
} from '@fullspin/contract/moderation';
import type { Page } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';
import type { CreateReportInput, Report } from '@fullspin/contract/reports';

import { baseApi, type TagType } from './baseApi';
import { type Cursor, definePagedQuery } from './definePagedQuery';

const MODERATED_TAGS: TagType[] = [
  'Reports',
  'Feed',
  'Lists',
  'Messages',
  'Reviews',
  'User',
];

/** Reported content can be private, so these pages are never stored on the device. */
const defineQueue = (url: string) =>
  ({
    ...definePagedQuery<void>(() => ({ url })),
    extraOptions: { offlineCache: 'none' },
    providesTags: ['Reports'],
  }) as const;

export const moderationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation<Report, CreateReportInput>({
      query: data => ({ method: 'POST', url: '/reports', data }),
      invalidatesTags: ['Reports'],
    }),
    getOpenReports: build.infiniteQuery<Page<OpenReport>, void, Cursor>(
      defineQueue('/moderation/reports'),
    ),
    getHiddenTargets: build.infiniteQuery<Page<HiddenTarget>, void, Cursor>(
      defineQueue('/moderation/hidden'),
    ),
    getSuspendedUsers: build.infiniteQuery<Page<User>, void, Cursor>(
      defineQueue('/moderation/suspensions'),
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
