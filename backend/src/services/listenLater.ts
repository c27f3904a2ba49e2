import type {
  ListenLaterItem,
  SaveListenLaterInput,
} from '@fullspin/contract/listenLater';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  cursorTimestampSchema,
  decodeCursor,
  LATEST_SORT_KEY,
} from '../core/cursors';
import type { Database } from '../db/database';
import { type Bindables, precompileQuery } from '../db/precompiledQuery';
import { ALBUM_COLUMNS, type AlbumRow, mapAlbumRow } from './rows/albumRow';

const ITEM_COLUMNS = [
  ...ALBUM_COLUMNS,
  'items.note',
  'items.added_at',
] as const;
const cursorSchema = z.tuple([cursorTimestampSchema, cursorBigintSchema]);

interface ItemRow extends AlbumRow {
  note: string | null;
  added_at: string;
}

const mapItemRow = (row: ItemRow): ListenLaterItem => ({
  album: mapAlbumRow(row),
  note: row.note,
  addedAt: row.added_at,
});

interface PageValues {
  userId: string;
  addedAt: string;
  albumId: string;
  rowCount: number;
}

const loadPageRows = precompileQuery(
  (db, { userId, addedAt, albumId, rowCount }: Bindables<PageValues>) =>
    db
      .selectFrom('listen_later_items as items')
      .innerJoin('albums', 'albums.id', 'items.album_id')
      .select(ITEM_COLUMNS)
      .where('items.user_id', '=', userId)
      .where(
        sql<boolean>`(items.added_at, items.album_id) < (${addedAt}, ${albumId})`,
      )
      .orderBy('items.added_at', 'desc')
      .orderBy('items.album_id', 'desc')
      .limit(rowCount),
);

/** Lists the items of `userId`, newest first. */
export const listListenLaterItems = async (
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListenLaterItem>> => {
  const [addedAt, albumId] =
    decodeCursor(cursor, cursorSchema) ?? LATEST_SORT_KEY;
  const rows = await loadPageRows(db, {
    userId,
    addedAt,
    albumId,
    rowCount: limit + 1,
  });
  return buildPage(rows, limit, mapItemRow, row => [
    row.added_at,
    row.album_id,
  ]);
};

/** Upserts an item. Its date is the earliest of the stored date, `addedAt` and the current time. */
export const saveListenLaterItem = async (
  db: Database,
  userId: string,
  albumId: string,
  { note, addedAt }: SaveListenLaterInput,
): Promise<ListenLaterItem> => {
  const row = await db
    .with('items', builder =>
      builder
        .insertInto('listen_later_items')
        .values({
          user_id: userId,
          album_id: albumId,
          note,
          added_at: sql`least(${addedAt ?? null}, now())`,
        })
        .onConflict(conflict =>
          conflict.columns(['user_id', 'album_id']).doUpdateSet({
            note,
            added_at: sql`least(listen_later_items.added_at, excluded.added_at)`,
          }),
        )
        .returningAll(),
    )
    .selectFrom('items')
    .innerJoin('albums', 'albums.id', 'items.album_id')
    .select(ITEM_COLUMNS)
    .executeTakeFirstOrThrow();
  return mapItemRow(row);
};

export const removeListenLaterItem = async (
  db: Database,
  userId: string,
  albumId: string,
): Promise<void> => {
  await db
    .deleteFrom('listen_later_items')
    .where('user_id', '=', userId)
    .where('album_id', '=', albumId)
    .execute();
};
