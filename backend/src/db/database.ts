import { Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';

import type { Logger } from '../core/logger';
import { PreparingClient } from './preparingClient';
import type { Tables } from './tables';
import { TYPE_PARSERS } from './typeParsers';

export const POOL_SIZE = 20;
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  // Without keep-alive probes, a query to a host that has vanished waits forever.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
} satisfies pg.ClientConfig;

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

export interface DatabaseConnection {
  db: Database;
  /** The pool behind `db`. `pool.end()` closes both. */
  pool: pg.Pool;
}

const SESSION_SETTINGS = [
  // JIT compilation of an overestimated plan takes far longer than running it.
  'set jit = off',
  // The type parsers require ISO dates in UTC, whatever the server's defaults.
  'set datestyle = iso',
  "set timezone = 'UTC'",
].join(';');

export const connectDatabase = (
  databaseUrl: string,
  logger: Logger,
): DatabaseConnection => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    Client: PreparingClient,
    ...CONNECTION_OPTIONS,
    max: POOL_SIZE,
    types: TYPE_PARSERS,
    onConnect: client => client.query(SESSION_SETTINGS),
  });
  pool.on('error', error =>
    logger.warn({ err: error }, 'Idle database connection failed'),
  );
  // A lost connection rejects the active query and also emits `error`, which
  // would terminate the process if a checked-out client had no listener.
  pool.on('connect', client => client.on('error', () => {}));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
};
