import { type DiaryQuery, getDiarySearchTerms } from '@fullspin/contract/diary';
import type { Log } from '@fullspin/contract/logs';
import type { Page } from '@fullspin/contract/pages';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import { listLogs } from '../logs/logQueries';
import { isLogInYear } from './yearFilter';

// With LIKE the planner expects few matches, and scans whole tables instead of stopping at a full page.
const matchesQuery = (userId: string, query: string): RawBuilder<boolean> => {
  const terms = getDiarySearchTerms(query);
  const [firstTerm = ''] = terms;
  // The second condition implies the first, which rejects most logs before their review is looked up.
  return sql`(
    strpos(' ' || albums.search_text, ${firstTerm}) > 0 or logs.id in (
      select log_id from reviews where user_id = ${userId} and strpos(' ' || search_text, ${firstTerm}) > 0
    )
  ) and not exists (
    select from unnest(${terms}::text[]) as term
    where strpos(concat(' ', albums.search_text, ' ', reviews.search_text), term) = 0
  )`;
};

export const listDiaryLogs = (
  db: Database,
  userId: string,
  { year, q: query, ...page }: DiaryQuery,
): Promise<Page<Log>> =>
  listLogs(db, {
    ...page,
    viewerId: userId,
    ownerId: userId,
    filters: [
      ...(year ? [isLogInYear(year)] : []),
      ...(query ? [matchesQuery(userId, query)] : []),
    ],
  });
