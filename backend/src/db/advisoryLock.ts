import { sql } from 'kysely';

import type { Database } from './database';

/** Waits for the lock `name`, and holds it until the transaction `db` ends. */
export const acquireLock = async (
  db: Database,
  name: string,
): Promise<void> => {
  await sql`select pg_advisory_xact_lock(hashtext(${`fullspin_${name}`}))`.execute(
    db,
  );
};
