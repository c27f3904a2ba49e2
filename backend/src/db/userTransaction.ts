import { type RawBuilder, sql } from 'kysely';

import type { Database, DatabaseTransaction } from './database';
import {
  type Bindable,
  type Bindables,
  precompileQuery,
} from './precompiledQuery';

const getLockKey = (userId: Bindable<string>): RawBuilder<string> =>
  sql`hashtextextended(${userId}, 0)`;

const lockUser = precompileQuery(
  (_db, { userId }: Bindables<{ userId: string }>) =>
    sql`select pg_advisory_xact_lock(${getLockKey(userId)})`,
);

/** Takes the lock of `runUserTransaction` for each of `userIds` that is free, and returns those users. */
export const tryLockUsers = precompileQuery(
  (_db, { userIds }: Bindables<{ userIds: string[] }>) => sql<{ id: string }>`
    select id from unnest(${userIds}::text[]) as id
    where pg_try_advisory_xact_lock(${getLockKey(sql.ref('id'))})
  `,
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
