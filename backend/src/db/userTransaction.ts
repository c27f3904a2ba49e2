import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from './database';

/**
 * Runs `callback` in a transaction that is serialized with all others of `userId`.
 * The lock has its own statement, so later statements read the previous holder's commit.
 */
export const runUserTransaction = <Result>(
  db: Database,
  userId: string,
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(
      transaction,
    );
    return callback(transaction);
  });
