import type { HiddenTarget } from '@fullspin/contract/moderation';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { sql } from 'kysely';

import { buildPage, decodeCursor } from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { TargetColumns } from '../../db/tables/reports';
import {
  isModeratedBy,
  mapTargetRow,
  TARGET_SELECTIONS,
  targetCursorSchema,
} from './targets';

const TARGET_TABLES = {
  review: 'reviews',
  message: 'messages',
  profile: 'profiles',
  list: 'lists',
} as const;

const setTargetVisibility = async (
  transaction: DatabaseTransaction,
  target: TargetColumns,
  visibility: 'public' | 'hidden',
): Promise<void> => {
  await transaction
    .updateTable(TARGET_TABLES[target.target_type])
    .set({ visibility })
    .where('id', '=', target.target_id)
    .execute();
};

export const hideTarget = async (
  transaction: DatabaseTransaction,
  target: TargetColumns,
): Promise<void> => {
  await transaction
    .insertInto('hidden_targets')
    .values(target)
    // The update locks the row, which serializes this with a concurrent restore.
    .onConflict(conflict =>
      conflict
        .columns(['target_id', 'target_type'])
        .doUpdateSet({ created_at: sql`now()` }),
    )
    .execute();
  await setTargetVisibility(transaction, target, 'hidden');
};

export const restoreTarget = (
  db: Database,
  moderatorId: string,
  hiddenTargetId: string,
): Promise<void> =>
  db.transaction().execute(async transaction => {
    const target = await transaction
      .deleteFrom('hidden_targets')
      .where('id', '=', hiddenTargetId)
      .where('target_user_id', '<>', moderatorId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createNotFoundError('Hidden content'));
    await setTargetVisibility(transaction, target, 'public');
  });

/** Lists hidden content, most recently hidden first. */
export const listHiddenTargets = async (
  db: Database,
  moderatorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<HiddenTarget>> => {
  let query = db
    .selectFrom('hidden_targets as hidden')
    .innerJoin('profiles', 'profiles.id', 'hidden.target_user_id')
    .selectAll('hidden')
    .select(TARGET_SELECTIONS)
    .where(isModeratedBy(moderatorId))
    .orderBy('hidden.created_at', 'desc')
    .orderBy('hidden.id', 'desc')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, targetCursorSchema);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(hidden.created_at, hidden.id) < (${sql.join(sortKey)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => ({ id: row.id, ...mapTargetRow(row) }),
    row => [row.created_at, row.id],
  );
};
