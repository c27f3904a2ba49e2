import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

import { API_APPLICATION_NAME } from './deployment';

export const POLL_OPTIONS = { timeout: 30_000 };

const API_CONNECTIONS = sql`
  pg_stat_activity where datname = current_database() and application_name = ${API_APPLICATION_NAME}`;

export const terminateApiConnections = db =>
  sql`select pg_terminate_backend(pid) from ${API_CONNECTIONS}`.execute(db);

/** Holds the locks that `statement` takes until the returned function is called or the test ends. */
export const holdLocks = async (db, statement) => {
  const transaction = await db.startTransaction().execute();
  let rollback;
  const releaseLocks = () => (rollback ??= transaction.rollback().execute());
  onTestFinished(releaseLocks);
  await statement.execute(transaction);
  return releaseLocks;
};

export const waitForBlockedQueries = (db, expectedCount) =>
  expect
    .poll(async () => {
      const query = sql`select from ${API_CONNECTIONS} and wait_event_type = 'Lock'`;
      return (await query.execute(db)).rows.length;
    }, POLL_OPTIONS)
    .toBeGreaterThanOrEqual(expectedCount);
