import type { SearchQuery } from '@fullspin/contract/catalogue';
import type { Page } from '@fullspin/contract/pages';
import type { User } from '@fullspin/contract/profiles';
import { buildSearchText } from '@fullspin/contract/searchText';
import { sql } from 'kysely';
import { z } from 'zod';

import { buildPage, cursorTextSchema, decodeCursor } from '../../core/cursors';
import type { Database } from '../../db/database';
import { mapUserRow, USER_COLUMNS } from '../rows/userRow';
import { isProfileVisible } from '../visibility';
import { parseQuery } from './parsedQuery';
import { buildTokenVector, buildWordQuery, joinWithAnd } from './tokens';

const cursorSchema = z.tuple([z.int32(), cursorTextSchema]);

/** Builds the value of `profiles.handle_tokens` or `profiles.display_name_tokens`. */
export const buildProfileTokens = (name: string): string =>
  buildTokenVector(buildSearchText(name));

/** Lists the exact handle first, then handles that start with the query, then other matches. */
export const searchUsers = async (
  db: Database,
  viewerId: string | null,
  { q, cursor, limit }: SearchQuery,
): Promise<Page<User>> => {
  const sortKey = decodeCursor(cursor, cursorSchema) ?? [0, ''];
  const { words } = parseQuery(q);
  if (words.length === 0) {
    return { items: [], nextCursor: null };
  }
  const tokenQuery = joinWithAnd(
    words.map(word => buildWordQuery(word, 'prefix')),
  );
  const handle = q.toLowerCase().replace(/^@/, '');
  const matchRank = sql<number>`
    case when handle = ${handle} then 0 when starts_with(handle, ${handle}) then 1 else 2 end
  `;
  const rows = await db
    .selectFrom('profiles')
    .select([...USER_COLUMNS, matchRank.as('match_rank')])
    .where(
      sql<boolean>`(handle_tokens || display_name_tokens) @@ ${tokenQuery}::tsquery`,
    )
    .where(isProfileVisible(viewerId))
    .where(sql<boolean>`(${matchRank}, handle) > (${sql.join(sortKey)})`)
    .orderBy('match_rank')
    .orderBy('handle')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, mapUserRow, row => [
    row.match_rank,
    row.handle,
  ]);
};
