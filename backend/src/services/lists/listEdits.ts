import {
  getTierAlbumIds,
  type List,
  type ListState,
  type ListType,
  type SaveRankingInput,
  type SaveTierListInput,
} from '@fullspin/contract/lists';
import { type Insertable, sql } from 'kysely';

import {
  AppError,
  createNotFoundError,
  createValidationError,
} from '../../core/errors';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { getList } from './listQueries';

/** Throws unless every album exists and, if `artistId` is given, is by that artist. */
const validateAlbumIds = async (
  db: Database,
  albumIds: string[],
  artistId?: string,
): Promise<void> => {
  const rows = await db
    .selectFrom('albums')
    .select('artist_id')
    .where(sql<boolean>`id = any(${albumIds})`)
    .execute();
  if (rows.length < albumIds.length) {
    throw createNotFoundError('Album');
  }
  if (artistId && rows.some(row => row.artist_id !== artistId)) {
    throw createValidationError({
      tiers: 'must contain only albums by artistId',
    });
  }
};

/** Inserts the activity of a published list. A list keeps its first activity, so republishing posts nothing. */
const recordPublication = async (
  transaction: DatabaseTransaction,
  list: List,
): Promise<void> => {
  if (list.state !== 'published') {
    return;
  }
  if (list.albumCount === 0) {
    throw createValidationError({
      state: 'must be "draft" while the list has no albums',
    });
  }
  await transaction
    .insertInto('activities')
    .values({ actor_id: list.author.id, list_id: list.id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

const upsertList = (
  db: Database,
  row: Insertable<Tables['lists']>,
): Promise<List> =>
  db.transaction().execute(async transaction => {
    const { id } = await transaction
      .insertInto('lists')
      .values(row)
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet({ ...row, updated_at: sql`now()` })
          .where('lists.user_id', '=', row.user_id)
          .where('lists.type', '=', row.type),
      )
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new AppError('conflict', 'id is already in use'),
      );
    const list = await getList(transaction, row.user_id, row.type, id);
    await recordPublication(transaction, list);
    return list;
  });

const getSavedTierAlbumIds = async (
  db: Database,
  userId: string,
  { id, artistId }: SaveTierListInput,
): Promise<Set<string>> => {
  const row = await db
    .selectFrom('lists')
    .select('tiers')
    .where('id', '=', id ?? null)
    .where(eb => eb.and({ user_id: userId, artist_id: artistId }))
    .executeTakeFirst();
  return new Set(getTierAlbumIds(row?.tiers ?? []));
};

export const saveTierList = async (
  db: Database,
  userId: string,
  input: SaveTierListInput,
): Promise<List> => {
  const { artistId, tiers, ...fields } = input;
  // A catalogue import can credit a saved album to another artist, which must not block edits.
  const savedIds = await getSavedTierAlbumIds(db, userId, input);
  const addedIds = getTierAlbumIds(tiers).filter(id => !savedIds.has(id));
  await validateAlbumIds(db, addedIds, artistId);
  return upsertList(db, {
    ...fields,
    user_id: userId,
    type: 'tierlist',
    artist_id: artistId,
    tiers: JSON.stringify(tiers),
  });
};

export const saveRanking = async (
  db: Database,
  userId: string,
  { albumIds, ...fields }: SaveRankingInput,
): Promise<List> => {
  await validateAlbumIds(db, albumIds);
  return upsertList(db, {
    ...fields,
    user_id: userId,
    type: 'ranking',
    album_ids: albumIds,
  });
};

interface OwnListKey {
  userId: string;
  type: ListType;
  listId: string;
}

export const setListState = (
  db: Database,
  { userId, type, listId }: OwnListKey,
  state: ListState,
): Promise<List> =>
  db.transaction().execute(async transaction => {
    await transaction
      .updateTable('lists')
      .set({ state, updated_at: sql`now()` })
      .where(eb => eb.and({ id: listId, user_id: userId, type }))
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('List'));
    const list = await getList(transaction, userId, type, listId);
    await recordPublication(transaction, list);
    return list;
  });

/** Deletes the list. Its activity is removed by cascade. */
export const deleteList = async (
  db: Database,
  { userId, type, listId }: OwnListKey,
): Promise<void> => {
  await db
    .deleteFrom('lists')
    .where(eb => eb.and({ id: listId, user_id: userId, type }))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('List'));
};
