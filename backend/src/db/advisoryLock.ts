import { type RawBuilder, sql } from 'kysely';

import type { Database } from './database';

const getLockKey = (name: string): RawBuilder<number> =>
  sql`hashtext(${`fullspin_${name}`})`;

/** A subquery that waits for the lock `name`, and holds it until the transaction ends. */
export const selectLock = (name: string): RawBuilder<unknown> =>
  sql`select pg_advisory_xact_lock(${getLockKey(name)})`;

/** Waits for the lock `name`, and holds it until the transaction `db` ends. */
export const acquireLock = async (
  db: Database,
  name: string,
): Promise<void> => {
  await selectLock(name).execute(db);
};

/** Like `acquireLock`, but it conflicts only with that function, and not with itself. */
export const acquireSharedLock = async (
  db: Database,
  name: string,
): Promise<void> => {
  await sql`select pg_advisory_xact_lock_shared(${getLockKey(name)})`.execute(
    db,
  );
};
