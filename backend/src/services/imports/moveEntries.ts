import type { MoveEntriesInput } from '@fullspin/contract/imports';
import { sql } from 'kysely';

import {
  AppError,
  createNotFoundError,
  createValidationError,
} from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import { runUserTransaction } from '../../db/userTransaction';
import { saveRatingChanges } from '../ratings/ratingChanges';
import { mapRatingRow, RATING_COLUMNS } from '../rows/ratingRow';

type MoveStep = (
  transaction: DatabaseTransaction,
  userId: string,
  input: MoveEntriesInput,
) => Promise<void>;

const validateMove = async (
  db: Database,
  { sourceAlbumId, targetAlbumId }: MoveEntriesInput,
): Promise<void> => {
  if (sourceAlbumId === targetAlbumId) {
    throw createValidationError({
      targetAlbumId: 'must differ from sourceAlbumId',
    });
  }
  const albums = await db
    .selectFrom('albums')
    .select(['id', 'is_member_added'])
    .where('id', 'in', [sourceAlbumId, targetAlbumId])
    .execute();
  if (albums.length < 2) {
    throw createNotFoundError('Album');
  }
  if (!albums.find(album => album.id === sourceAlbumId)?.is_member_added) {
    throw createValidationError({
      sourceAlbumId: 'must be a member-added album',
    });
  }
};

/** A running import rates its albums in id order, and would skip one that moved behind its cursor. */
const assertNoRunningImport = async (
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> => {
  const runningImport = await transaction
    .selectFrom('imports')
    .select('id')
    .where('user_id', '=', userId)
    .where('state', '=', 'running')
    .executeTakeFirst();
  if (runningImport) {
    throw new AppError('conflict', `Import ${runningImport.id} is running`);
  }
};

/** If both albums are saved with different notes, both items stay, so that no note is lost. */
const moveListenLaterItem: MoveStep = async (transaction, userId, input) => {
  await sql`
    with target as (
      insert into listen_later_items as item (user_id, album_id, note, added_at)
      select user_id, ${input.targetAlbumId}, note, added_at from listen_later_items
      where user_id = ${userId} and album_id = ${input.sourceAlbumId}
      on conflict (user_id, album_id) do update set note = coalesce(item.note, excluded.note)
      returning note
    )
    delete from listen_later_items as source using target
    where user_id = ${userId} and album_id = ${input.sourceAlbumId}
      and (source.note is null or source.note = target.note)
  `.execute(transaction);
};

/** If both albums are rated, the target keeps its rating. */
const moveRating: MoveStep = async (transaction, userId, input) => {
  const { sourceAlbumId, targetAlbumId } = input;
  const rows = await transaction
    .selectFrom('ratings')
    .select(['album_id', ...RATING_COLUMNS])
    .where('user_id', '=', userId)
    .where('album_id', 'in', [sourceAlbumId, targetAlbumId])
    .execute();
  const keptRow = rows.find(row => row.album_id === targetAlbumId) ?? rows[0];
  if (keptRow) {
    await saveRatingChanges(transaction, [
      { userId, albumId: sourceAlbumId, rating: null },
      { userId, albumId: targetAlbumId, rating: mapRatingRow(keptRow) },
    ]);
  }
};

/** Moves the user's logs, reviews, rating and Listen Later item off a member-added album. Other users' entries stay. */
export const moveEntries = async (
  db: Database,
  userId: string,
  input: MoveEntriesInput,
): Promise<void> => {
  const { sourceAlbumId, targetAlbumId } = input;
  await validateMove(db, input);
  await runUserTransaction(db, userId, async transaction => {
    await assertNoRunningImport(transaction, userId);
    for (const tableName of ['logs', 'reviews', 'import_matches'] as const) {
      await transaction
        .updateTable(tableName)
        .set({ album_id: targetAlbumId })
        .where('user_id', '=', userId)
        .where('album_id', '=', sourceAlbumId)
        .execute();
    }
    await sql`
      update import_rows set album_id = ${targetAlbumId}
      where album_id = ${sourceAlbumId}
        and import_id = any(array(select id from imports where user_id = ${userId}))
    `.execute(transaction);
    await transaction
      .deleteFrom('album_additions')
      .where('user_id', '=', userId)
      .where('album_id', '=', sourceAlbumId)
      .execute();
    await moveListenLaterItem(transaction, userId, input);
    await moveRating(transaction, userId, input);
  });
};
