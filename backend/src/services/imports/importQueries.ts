import type { Album } from '@fullspin/contract/albums';
import type {
  HistoryImport,
  ImportResult,
  ReportedRow,
  ReportedRowsQuery,
} from '@fullspin/contract/imports';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  decodeCursor,
} from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';

const rowCursorSchema = z.tuple([z.int32()]);
const albumCursorSchema = z.tuple([cursorBigintSchema]);

const countResult = async (
  db: Database,
  importId: string,
): Promise<ImportResult> => {
  const { rows } = await sql<ImportResult>`
    select
      count(*) filter (where 'log' = any(added_entries))::int as "logCount",
      count(*) filter (where 'rating' = any(added_entries))::int as "ratingCount",
      count(*) filter (where 'review' = any(added_entries))::int as "reviewCount",
      count(*) filter (where 'listen_later' = any(added_entries))::int as "listenLaterCount",
      count(*) filter (where added_entries <> '{}')::int as "importedRowCount",
      count(*) filter (where added_entries = '{}' and reason is null)::int as "unchangedRowCount",
      count(reason)::int as "refusedRowCount",
      count(*) filter (where notices <> '{}')::int as "noticeRowCount",
      count(distinct album_id) filter (where is_member_added)::int as "unmatchedAlbumCount"
    from import_rows left join albums on albums.id = album_id
    where import_id = ${importId}
  `.execute(db);
  return rows[0]!;
};

/** Returns the user's import `importId` or, without that, their latest import. */
export const findImport = async (
  db: Database,
  userId: string,
  importId?: string,
): Promise<HistoryImport | null> => {
  const row = await db
    .selectFrom('imports')
    .select([
      'id',
      'state',
      'file_name as fileName',
      'file',
      'options',
      'preview',
      'processed_row_count as processedRowCount',
      'created_at as createdAt',
    ])
    .where('user_id', '=', userId)
    .where('state', '<>', 'reading')
    .$narrowType<{ state: HistoryImport['state'] }>()
    .$call(query => (importId ? query.where('id', '=', importId) : query))
    .orderBy('created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const { file, ...columns } = row;
  const result = row.state === 'done' ? await countResult(db, row.id) : null;
  return { ...columns, ...file, result };
};

export const getImport = async (
  db: Database,
  userId: string,
  importId: string,
): Promise<HistoryImport> => {
  const historyImport = await findImport(db, userId, importId);
  if (!historyImport) {
    throw createNotFoundError('Import');
  }
  return historyImport;
};

const assertOwnImport = async (
  db: Database,
  userId: string,
  importId: string,
): Promise<void> => {
  await db
    .selectFrom('imports')
    .select('id')
    .where('id', '=', importId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Import'));
};

/** Lists the refused rows, or the rows with notices, in file order. */
export const listReportedRows = async (
  db: Database,
  userId: string,
  importId: string,
  { filter, cursor, limit }: ReportedRowsQuery,
): Promise<Page<ReportedRow>> => {
  await assertOwnImport(db, userId, importId);
  const [lastRowIndex] = decodeCursor(cursor, rowCursorSchema) ?? [-1];
  const rows = await db
    .selectFrom('import_rows')
    .select([
      'row_index as rowIndex',
      'line_number as lineNumber',
      'artist_name as artistName',
      'title',
      'reason',
      'refused_value as refusedValue',
      'notices',
      sql<number | null>`(rating -> 'stars')::int`.as('stars'),
      'final_stars as finalStars',
    ])
    .where('import_id', '=', importId)
    .where('row_index', '>', lastRowIndex)
    .where(
      filter === 'refused'
        ? sql<boolean>`reason is not null`
        : sql<boolean>`notices <> '{}'`,
    )
    .orderBy('row_index')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => row,
    row => [row.rowIndex],
  );
};

/** Lists the member-added albums that hold the import's entries. */
export const listUnmatchedAlbums = async (
  db: Database,
  userId: string,
  importId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Album>> => {
  await assertOwnImport(db, userId, importId);
  const [lastAlbumId] = decodeCursor(cursor, albumCursorSchema) ?? ['0'];
  const rows = await db
    .selectFrom('import_rows')
    .innerJoin('albums', 'albums.id', 'import_rows.album_id')
    .distinctOn('import_rows.album_id')
    .select(ALBUM_COLUMNS)
    .where('import_id', '=', importId)
    .where('import_rows.album_id', '>', lastAlbumId)
    .where('albums.is_member_added', 'is', true)
    .orderBy('import_rows.album_id')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, mapAlbumRow, row => [row.album_id]);
};
