import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../db/database';
import { getImportedId } from '../derivedIds';
import type { MatchedRow } from '../types';
import { type ExistingLog, findExistingLogs } from './existingLogs';

export interface SavedLog extends ExistingLog {
  isNew: boolean;
}

/** Inserts the logs that the user lacks, without reviews or feed activity. Returns each dated row's log by row index. */
export const saveLogs = async (
  transaction: DatabaseTransaction,
  userId: string,
  importId: string,
  rows: MatchedRow[],
): Promise<Map<number, SavedLog>> => {
  const logs = rows.flatMap(({ rowIndex, albumId, entry: { log } }) =>
    log ? { ...log, rowIndex, albumId } : [],
  );
  const existingLogs = await findExistingLogs(
    transaction,
    userId,
    importId,
    logs,
  );

  const savedLogs = new Map<number, SavedLog>();
  const newRows = [];
  for (const log of logs) {
    const { rowIndex, albumId, listenedOn } = log;
    const existingLog = existingLogs.get(rowIndex);
    if (existingLog) {
      savedLogs.set(rowIndex, { ...existingLog, isNew: false });
      continue;
    }
    const id = getImportedId(userId, log.id);
    savedLogs.set(rowIndex, {
      id,
      albumId,
      listenedOn,
      reviewBody: null,
      isNew: true,
    });
    newRows.push({
      id,
      album_id: albumId,
      listened_on: listenedOn,
      stars: log.stars,
      stars_given_at: log.starsGivenAt,
      is_relisten: log.isRelisten,
      created_at: log.createdAt,
    });
  }
  await sql`
    insert into logs (user_id, id, album_id, listened_on, stars, stars_given_at, is_relisten, created_at)
    select ${userId}, id, album_id, listened_on, stars, stars_given_at, is_relisten, created_at
    from json_populate_recordset(null::logs, ${JSON.stringify(newRows)})
  `.execute(transaction);
  return savedLogs;
};

/** Flags each log of `albumIds` that the import added as a relisten, unless it is the album's earliest log. */
export const markRelistens = async (
  transaction: DatabaseTransaction,
  userId: string,
  importId: string,
  albumIds: string[],
): Promise<void> => {
  await sql`
    update logs set is_relisten = true where id = any(array(
      select later_log.id from unnest(${albumIds}::bigint[]) as album (id),
      lateral (
        select id, row_number() over (order by listened_on, sequence_number) as listen_number
        from (select * from logs where user_id = ${userId} and album_id = album.id offset 0) as logs
      ) as later_log
      where listen_number > 1 and ${importId} = any(array(
        select import_id from import_rows where log_id = later_log.id and 'log' = any(added_entries)
      ))
    ))
  `.execute(transaction);
};
