import type { Database, DatabaseTransaction } from './database';

/**
 * Runs `callback` with both users' profile rows locked, in id order to rule out deadlocks.
 * This serializes a follow with a block and with a change of `is_private`.
 */
export const runPairTransaction = <Result>(
  db: Database,
  userIds: [string, string],
  callback: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('profiles')
      .select('id')
      .where('id', 'in', userIds)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    return callback(transaction);
  });
