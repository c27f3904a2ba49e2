import { type DiaryQuery, getDiarySearchTerms } from '@fullspin/contract/diary';
import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import { listLogs } from '../logs/logQueries';
import { isLogInYear } from './yearFilter';

const toContainsPattern = (term: string): string =>
  `%${term.replace(/[\\%_]/g, '\\$&')}%`;

const matchesQuery = (query: string): RawBuilder<boolean> => sql`
  (' ' || albums.search_text || ' ' || coalesce(reviews.search_text, ''))
    like all(${getDiarySearchTerms(query).map(toContainsPattern)})
`;

export const listDiaryLogs = (
  db: Database,
  userId: string,
  { year, q: query, ...page }: DiaryQuery,
): Promise<Page<Log>> =>
  listLogs(db, {
    ...page,
    viewerId: userId,
    ownerId: userId,
    filters: [isLogInYear(year), ...(query ? [matchesQuery(query)] : [])],
  });
