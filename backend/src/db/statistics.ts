import { sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

/** The planner scales its statistics by a table's size, so they stay usable until this share of it has changed. */
const STALE_SHARE = sql.lit(0.2);

/** Analyzes `columnNames` of a table, or all its columns, if its statistics are stale. */
export const analyzeStaleTable = async (
  db: Database,
  tableName: keyof Tables,
  columnNames: string[] = [],
): Promise<void> => {
  // Connections report `n_mod_since_analyze` late, and a vacuum resets `relpages`, so neither is enough alone.
  const { rows } = await sql`
    select from pg_class join pg_stat_user_tables on relid = oid
    where oid = ${tableName}::regclass and (
      pg_relation_size(oid) > (1 + ${STALE_SHARE}) * relpages * current_setting('block_size')::int
      or n_mod_since_analyze > ${STALE_SHARE} * greatest(reltuples, 0)
    )
  `.execute(db);
  if (rows.length > 0) {
    const columns = columnNames.length > 0 ? `(${columnNames.join()})` : '';
    await sql`analyze ${sql.table(tableName)} ${sql.raw(columns)}`.execute(db);
  }
};
