import { sql } from 'kysely';

import { AppError } from '../core/errors';
import type { Database } from '../db/database';

export const checkDatabase = async (db: Database): Promise<void> => {
  try {
    await sql`select 1`.execute(db);
  } catch (cause) {
    throw new AppError('database_unavailable', 'The database is unavailable', {
      cause,
    });
  }
};
