import type { ListSummary } from '@fullspin/contract/lists';
import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import type { UserProfile } from '@fullspin/contract/users';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import { useLocalWrites } from '../../hooks/useLocalWrites';
import {
  type PagedResource,
  usePagedResource,
} from '../../hooks/usePagedResource';
import { listsApi } from '../../redux/api/lists';
import { usersApi } from '../../redux/api/users';
import { isLogOperation } from '../../redux/outbox/operations';
import { projectLogs } from '../../redux/outbox/projections';

export const PROFILE_TABS = ['logs', 'tierlist', 'ranking'] as const;
export type ProfileTab = (typeof PROFILE_TABS)[number];
export type ProfileItem = Log | ListSummary;

interface ProfileTabContent {
  resource: PagedResource<Page<ProfileItem>>;
  items: ProfileItem[];
}

/** Loads one tab of a profile, if its content is visible. The user's own logs include unsent ones. */
export const useProfileTab = (
  { id: userId, isContentVisible }: UserProfile,
  tab: ProfileTab,
  isOwnProfile: boolean,
): ProfileTabContent => {
  const logs = usePagedResource(
    usersApi.endpoints.getUserLogs,
    isContentVisible ? userId : skipToken,
  );
  const lists = usePagedResource(
    listsApi.endpoints.getUserLists,
    isContentVisible && tab !== 'logs' ? { userId, type: tab } : skipToken,
  );

  const { data, hasNextPage } = logs;
  const localWrites = useLocalWrites(logs, isLogOperation);
  const projectedLogs = useMemo(
    () =>
      projectLogs(data ?? [], isOwnProfile ? localWrites : [], { hasNextPage }),
    [data, hasNextPage, isOwnProfile, localWrites],
  );

  if (!isContentVisible) {
    return { resource: { ...logs, data: [] }, items: [] };
  }
  return tab === 'logs'
    ? { resource: logs, items: projectedLogs }
    : { resource: lists, items: lists.data ?? [] };
};
