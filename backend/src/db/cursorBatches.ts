import { type Expression, sql } from 'kysely';

import type { DatabaseTransaction } from './database';

/** Yields the rows of `query` from the snapshot of `transaction`. Only one such generator can be open per transaction. */
export async function* readCursorBatches<Row>(
  transaction: DatabaseTransaction,
  query: Expression<Row>,
  batchSize: number,
): AsyncGenerator<Row[], void> {
  const fetchBatch = sql<Row>`fetch ${sql.lit(batchSize)} from batches`;
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  let { rows } = await fetchBatch.execute(transaction);
  while (rows.length > 0) {
    yield rows;
    ({ rows } = await fetchBatch.execute(transaction));
  }
  await sql`close batches`.execute(transaction);
}
