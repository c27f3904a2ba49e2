import type { Log } from '@fullspin/contract/logs';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import {
  type Expression,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  cursorDateSchema,
  decodeCursor,
  LATEST_SORT_KEY,
} from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import { PAGE_BATCH_SIZE, precompileBatchedQuery } from '../../db/batchedQuery';
import type { Database } from '../../db/database';
import type { Bindables } from '../../db/precompiledQuery';
import type { Tables } from '../../db/tables';
import { LOG_COLUMNS, type LogRow, mapLogRow } from '../rows/logRow';
import { isNotHidden, type ViewerId } from '../visibility';

const logCursorSchema = z.tuple([cursorDateSchema, cursorBigintSchema]);

type LogQuery = SelectQueryBuilder<
  Tables,
  'logs' | 'albums' | 'reviews',
  LogRow
>;

/** Selects logs with their albums and the reviews that are not hidden from the viewer. */
const selectLogs = (db: Database, viewerId: ViewerId): LogQuery =>
  db
    .selectFrom('logs')
    .innerJoin('albums', 'albums.id', 'logs.album_id')
    .leftJoin('reviews', join =>
      join
        .onRef('reviews.log_id', '=', 'logs.id')
        .on(isNotHidden(viewerId, 'reviews')),
    )
    .select(LOG_COLUMNS) as LogQuery;

export const findOwnLog = async (
  db: Database,
  userId: string,
  logId: string,
): Promise<Log | undefined> => {
  const row = await selectLogs(db, userId)
    .where('logs.id', '=', logId)
    .where('logs.user_id', '=', userId)
    .executeTakeFirst();
  return row && mapLogRow(row);
};

export const getOwnLog = async (
  db: Database,
  userId: string,
  logId: string,
): Promise<Log> => {
  const log = await findOwnLog(db, userId, logId);
  if (!log) {
    throw createNotFoundError('Log');
  }
  return log;
};

interface LogPageValues {
  viewerId: string | null;
  ownerId: string;
  listenedOn: string;
  sequenceNumber: string;
  rowCount: number;
}

const selectLogPage = (
  db: Database,
  values: Bindables<LogPageValues>,
): LogQuery =>
  selectLogs(db, values.viewerId)
    .where('logs.user_id', '=', values.ownerId)
    .where(
      sql<boolean>`(logs.listened_on, logs.sequence_number) < (${values.listenedOn}, ${values.sequenceNumber})`,
    )
    .orderBy('logs.listened_on', 'desc')
    .orderBy('logs.sequence_number', 'desc')
    .limit(values.rowCount);

const loadLogPageRows = precompileBatchedQuery(
  {
    valueTypes: {
      viewerId: 'uuid',
      ownerId: 'uuid',
      listenedOn: 'date',
      sequenceNumber: 'bigint',
      rowCount: 'integer',
    },
    maxBatchSize: PAGE_BATCH_SIZE,
  },
  selectLogPage,
);

interface LogPageRequest extends PageQuery {
  viewerId: string | null;
  ownerId: string;
  /** Conditions on `logs`, `albums` and `reviews`. */
  filters?: Expression<SqlBool>[];
}

/** Pages the owner's logs, latest listen first. The caller checks that the viewer may see them. */
export const listLogs = async (
  db: Database,
  { viewerId, ownerId, filters = [], cursor, limit }: LogPageRequest,
): Promise<Page<Log>> => {
  const [listenedOn, sequenceNumber] =
    decodeCursor(cursor, logCursorSchema) ?? LATEST_SORT_KEY;
  const rowCount = limit + 1;
  const values = { viewerId, ownerId, listenedOn, sequenceNumber, rowCount };
  const rows = await (filters.length === 0
    ? loadLogPageRows(db, values)
    : selectLogPage(db, values)
        .where(eb => eb.and(filters))
        .execute());
  return buildPage(rows, limit, mapLogRow, row => [
    row.listened_on,
    row.sequence_number,
  ]);
};

export const listOwnAlbumLogs = (
  db: Database,
  userId: string,
  albumId: string,
  page: PageQuery,
): Promise<Page<Log>> =>
  listLogs(db, {
    ...page,
    viewerId: userId,
    ownerId: userId,
    filters: [sql`logs.album_id = ${albumId}`],
  });
