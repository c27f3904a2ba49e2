import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../../db/database';
import type { MatchedRow } from '../types';

/** Inserts the Listen Later items and notes that the user lacks, and returns the indexes of their rows. */
export const saveListenLaterItems = async (
  transaction: DatabaseTransaction,
  userId: string,
  rows: MatchedRow[],
): Promise<Set<number>> => {
  const items = rows.flatMap(({ rowIndex, albumId, entry }) =>
    entry.listenLaterItem
      ? { ...entry.listenLaterItem, rowIndex, albumId }
      : [],
  );
  const result = await sql<{ rowIndex: number }>`
    with items as (
      select distinct on ("albumId") *
      from json_to_recordset(${JSON.stringify(items)})
        as item ("rowIndex" int, "albumId" bigint, note text, "addedAt" timestamptz)
      order by "albumId", "rowIndex"
    ), inserted as (
      insert into listen_later_items as saved (user_id, album_id, note, added_at)
      select ${userId}, "albumId", note, "addedAt" from items
      on conflict (user_id, album_id) do update set note = excluded.note
        where saved.note is null and excluded.note is not null
      returning album_id
    )
    select "rowIndex" from items join inserted on album_id = "albumId"
  `.execute(transaction);
  return new Set(result.rows.map(row => row.rowIndex));
};
