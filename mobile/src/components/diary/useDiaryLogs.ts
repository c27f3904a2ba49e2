import { getDiarySearchTerms } from '@fullspin/contract/diary';
import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import { useLocalWrites } from '../../hooks/useLocalWrites';
import {
  type PagedResource,
  usePagedResource,
} from '../../hooks/usePagedResource';
import { diaryApi, NO_LISTEN_FILTER } from '../../redux/api/diary';
import { isLogOperation } from '../../redux/outbox/operations';
import { type LocalLog, projectLogs } from '../../redux/outbox/projections';
import { getListenYear } from '../../utils/diaryRows';
import { matchesDiarySearch } from '../../utils/diarySearch';
import { useRefetchAfterManyWrites } from './useRefetchAfterManyWrites';

interface DiaryLogs {
  resource: PagedResource<Page<Log>>;
  logs: LocalLog[];
  searchTerms: string[];
}

/**
 * The user's logs in `year` that match `query`, local writes included.
 * If they cannot be loaded, `logs` holds the matches in the cached part of the unfiltered Diary.
 */
export const useDiaryLogs = (year: number | null, query: string): DiaryLogs => {
  const { getDiary, searchDiary } = diaryApi.endpoints;
  const filter = { year, q: query };
  const listed = usePagedResource(getDiary, query ? skipToken : filter);
  const searched = usePagedResource(searchDiary, query ? filter : skipToken);
  const resource = query ? searched : listed;
  useRefetchAfterManyWrites(resource);

  const isFiltered = year !== null || query !== '';
  const needsFallback = isFiltered && !resource.data && Boolean(resource.error);
  const unfiltered = usePagedResource(
    getDiary,
    needsFallback ? NO_LISTEN_FILTER : skipToken,
  );

  const source = needsFallback ? unfiltered : resource;
  const { data, hasNextPage } = source;
  const localWrites = useLocalWrites(source, isLogOperation);
  const searchTerms = useMemo(() => getDiarySearchTerms(query), [query]);
  const logs = useMemo(() => {
    const includesLog = (log: Log): boolean =>
      (year === null || getListenYear(log) === year) &&
      matchesDiarySearch(log, searchTerms);
    const projected = projectLogs(data ?? [], localWrites, {
      hasNextPage,
      includesLog,
    });
    return needsFallback ? projected.filter(includesLog) : projected;
  }, [data, localWrites, hasNextPage, needsFallback, searchTerms, year]);

  return { resource, logs, searchTerms };
};
