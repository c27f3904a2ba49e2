import { type RawBuilder, sql } from 'kysely';

import type { Database } from './database';

/** Passes the rows of `query` to `processBatch`, holding neither a transaction nor the whole result in memory. */
export const forEachRowBatch = <Row>(
  db: Database,
  query: RawBuilder<Row>,
  batchSize: number,
  processBatch: (rows: Row[]) => Promise<void>,
): Promise<void> =>
  db.connection().execute(async connection => {
    const fetchRows = async (): Promise<Row[]> => {
      const result =
        await sql<Row>`fetch ${sql.lit(batchSize)} from batches`.execute(
          connection,
        );
      return result.rows;
    };
    await sql`declare batches no scroll cursor with hold for ${query}`.execute(
      connection,
    );
    try {
      let rows = await fetchRows();
      while (rows.length > 0) {
        await processBatch(rows);
        rows = await fetchRows();
      }
    } finally {
      await sql`close batches`.execute(connection);
    }
  });
