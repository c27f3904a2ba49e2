import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from './database';
import { type Bindables, precompileQuery } from './precompiledQuery';

const lockUser = precompileQuery(
  (_db, { userId }: Bindables<{ userId: string }>) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`,
);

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
    await lockUser(transaction, { userId });
    return callback(transaction);
  });
