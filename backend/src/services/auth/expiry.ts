import { sql } from 'kysely';

import type { Database } from '../../db/database';

/** Deletes expired codes, rate limit counters and refresh tokens, and sessions that have no token left. */
export const deleteExpiredCredentials = async (db: Database): Promise<void> => {
  const now = new Date();
  await db
    .deleteFrom('sign_in_codes')
    .where('expires_at', '<', now.toISOString())
    .execute();
  await sql`delete from rate_limits where expire < ${now.getTime()}`.execute(
    db,
  );
  await db
    .deleteFrom('refresh_tokens')
    .where('expires_at', '<', now.toISOString())
    .execute();
  await sql`
    delete from sessions
    where not exists (select from refresh_tokens where session_id = sessions.id)
  `.execute(db);
};
