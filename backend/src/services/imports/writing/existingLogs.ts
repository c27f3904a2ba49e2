import { sql } from 'kysely';

import { groupBy } from '../../../core/collections';
import type { DatabaseTransaction } from '../../../db/database';
import { lookUpRow } from '../../../db/lookUpRow';
import { getPossibleIds } from '../derivedIds';
import type { SourceLog } from '../types';

export interface IncomingLog extends SourceLog {
  rowIndex: number;
  albumId: string;
}

export interface ExistingLog {
  id: string;
  albumId: string;
  listenedOn: string;
  reviewBody: string | null;
}

const LOG_COLUMNS = sql`
  logs.id, logs.album_id as "albumId", logs.listened_on as "listenedOn",
  (select body from reviews where log_id = logs.id) as "reviewBody"
`;

const getListenKey = (log: IncomingLog | ExistingLog): string =>
  `${log.albumId} ${log.listenedOn}`;

const selectLogsById = async (
  transaction: DatabaseTransaction,
  userId: string,
  logIds: string[],
): Promise<Map<string, ExistingLog>> => {
  const { rows } = await sql<ExistingLog>`
    select ${LOG_COLUMNS} from unnest(${logIds}::uuid[]) as log_id,
    lateral ${lookUpRow('logs', sql`id = log_id`)}
    where logs.user_id = ${userId}
  `.execute(transaction);
  return new Map(rows.map(log => [log.id, log]));
};

/** Selects the logs with the album and date of an incoming log, except those that earlier batches paired or created. */
const selectSameDayLogs = async (
  transaction: DatabaseTransaction,
  userId: string,
  importId: string,
  logs: IncomingLog[],
): Promise<Map<string, ExistingLog[]>> => {
  // `offset 0` forces the index on album: the one on date is slow if many logs share a day.
  const { rows } = await sql<ExistingLog>`
    select ${LOG_COLUMNS}
    from (
      select distinct * from unnest(
        ${logs.map(log => log.albumId)}::bigint[], ${logs.map(log => log.listenedOn)}::date[]
      )
    ) as listen (album_id, listened_on),
    lateral (
      select * from (
        select * from logs where user_id = ${userId} and album_id = listen.album_id offset 0
      ) as logs
      where listened_on = listen.listened_on
        and ${importId} <> all(array(select import_id from import_rows where log_id = logs.id))
      order by sequence_number limit ${logs.length}
    ) as logs
  `.execute(transaction);
  return groupBy(rows, getListenKey);
};

/**
 * Pairs incoming logs one-to-one with the user's existing logs, and returns those by row index.
 * A pair has the same origin, however it was edited since, or else the same album and date
 * and no two different reviews.
 */
export const findExistingLogs = async (
  transaction: DatabaseTransaction,
  userId: string,
  importId: string,
  logs: IncomingLog[],
): Promise<Map<number, ExistingLog>> => {
  const logsById = await selectLogsById(
    transaction,
    userId,
    logs.flatMap(log => getPossibleIds(userId, log.id)),
  );
  const sameDayLogs = await selectSameDayLogs(
    transaction,
    userId,
    importId,
    logs,
  );
  const getSameDayLogs = (log: IncomingLog): ExistingLog[] =>
    sameDayLogs.get(getListenKey(log)) ?? [];

  const pairs = new Map<number, ExistingLog>();
  const pairedIds = new Set<string>();
  const pairLogs = (
    getCandidates: (log: IncomingLog) => ExistingLog[],
  ): void => {
    for (const log of logs.filter(({ rowIndex }) => !pairs.has(rowIndex))) {
      const match = getCandidates(log).find(({ id }) => !pairedIds.has(id));
      if (match) {
        pairs.set(log.rowIndex, match);
        pairedIds.add(match.id);
      }
    }
  };
  pairLogs(log =>
    getPossibleIds(userId, log.id).flatMap(id => logsById.get(id) ?? []),
  );
  pairLogs(log =>
    getSameDayLogs(log).filter(
      ({ reviewBody }) => reviewBody === (log.review?.body ?? null),
    ),
  );
  pairLogs(log =>
    getSameDayLogs(log).filter(({ reviewBody }) => !reviewBody || !log.review),
  );
  return pairs;
};
