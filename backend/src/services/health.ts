import type pg from 'pg';

import { AppError } from '../core/errors';

const QUERY_TIMEOUT_MS = 3000;

export const checkDatabase = async (pool: pg.Pool): Promise<void> => {
  // A client-side timeout also detects a server that accepts the query and never answers.
  const query = { text: 'select 1', query_timeout: QUERY_TIMEOUT_MS };
  try {
    await pool.query(query);
  } catch (cause) {
    throw new AppError('database_unavailable', 'The database is unavailable', {
      cause,
    });
  }
};
