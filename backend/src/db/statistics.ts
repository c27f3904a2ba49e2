import { sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

/** The planner scales its statistics by a table's size, so they stay usable until it has grown by this factor. */
const STALE_GROWTH_FACTOR = 1.2;

/** Analyzes `columnNames` of a table, or all its columns, if it has outgrown its statistics. */
export const analyzeGrownTable = async (
  db: Database,
  tableName: keyof Tables,
  columnNames: string[] = [],
): Promise<void> => {
  const { rows } = await sql`
    select from pg_class where oid = ${tableName}::regclass
      and pg_relation_size(oid) > ${sql.lit(STALE_GROWTH_FACTOR)} * relpages * current_setting('block_size')::int
  `.execute(db);
  if (rows.length > 0) {
    const columns = columnNames.length > 0 ? `(${columnNames.join()})` : '';
    await sql`analyze ${sql.table(tableName)} ${sql.raw(columns)}`.execute(db);
  }
};
