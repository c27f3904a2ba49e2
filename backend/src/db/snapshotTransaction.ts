import type { Database, DatabaseTransaction } from './database';

/** Runs `callback` in a read-only transaction whose statements all see one snapshot. */
export const runSnapshotTransaction = <Result>(
  db: Database,
  callback: (snapshot: DatabaseTransaction) => Promise<Result>,
): Promise<Result> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(callback);
