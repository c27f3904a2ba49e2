import { sql } from 'kysely';

import type { Database } from '../../db/database';

const PREVIEW_MAX_COUNT = 5;

export const deleteExcessPreviews = async (
  db: Database,
  userId: string,
): Promise<void> => {
  await sql`
    delete from imports where state = 'preview' and id in (
      select id from imports where user_id = ${userId} and state = 'preview'
      order by created_at desc offset ${PREVIEW_MAX_COUNT}
    )
  `.execute(db);
};

/** After a day, deletes unconfirmed and failed uploads, and every result but the user's latest. */
export const deleteExpiredImports = async (db: Database): Promise<void> => {
  await sql`
    delete from imports
    where created_at < now() - interval '1 day' and state <> 'running' and (
      state <> 'done' or exists (
        select from imports as later
        where later.user_id = imports.user_id and later.state = 'done'
          and later.created_at > imports.created_at
      )
    )
  `.execute(db);
};
