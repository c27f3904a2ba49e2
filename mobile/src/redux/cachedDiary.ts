import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import { createSelector } from '@reduxjs/toolkit';

import { getQueryKey } from './api/baseApi';
import { diaryApi, NO_LISTEN_FILTER } from './api/diary';
import { getWritesSince } from './outbox/outboxSlice';
import { type LocalLog, projectLogs } from './outbox/projections';
import type { RootState } from './types';

/** The user's latest logs, from the Diary's cached pages and the outbox. */
export const selectCachedDiaryLogs = createSelector(
  [
    (state: RootState) =>
      state.offlineCache[
        getQueryKey(diaryApi.endpoints.getDiary.name, NO_LISTEN_FILTER)
      ],
    (state: RootState) => state.outbox,
  ],
  (response, outbox): LocalLog[] => {
    const data = response?.data as { pages: Page<Log>[] } | undefined;
    return projectLogs(
      data?.pages.flatMap(page => page.items) ?? [],
      getWritesSince(outbox, response?.syncedCount ?? 0),
      { hasNextPage: false },
    );
  },
);
