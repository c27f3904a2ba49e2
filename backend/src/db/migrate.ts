import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';

import type { Logger } from '../core/logger';
import { acquireLock } from './advisoryLock';
import type { Database, DatabaseConnection } from './database';
import { createQueueLogger } from './jobQueue';
import { MIGRATION_SCRIPTS } from './migrations';

const assertUsableDatabase = async (db: Database): Promise<void> => {
  const { encoding } = await db
    .selectNoFrom(
      sql<string>`current_setting('server_encoding')`.as('encoding'),
    )
    .executeTakeFirstOrThrow()
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`DATABASE_URL is not reachable: ${message || code}`);
    });
  if (encoding !== 'UTF8') {
    throw new Error(
      `DATABASE_URL names a database with encoding ${encoding}; create it with ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
};

export const getMigrations = async (): Promise<Record<string, Migration>> =>
  Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [
      name,
      {
        up: async (db: Database) => {
          await sql.raw(script).execute(db);
        },
      },
    ]),
  );

/** Applies pending migrations. Concurrent callers are serialized by an advisory lock. */
export const migrateDatabase = async (
  { db, pool }: DatabaseConnection,
  logger: Logger,
): Promise<void> => {
  await assertUsableDatabase(db);
  await db.transaction().execute(async lockTransaction => {
    await acquireLock(lockTransaction, 'migrations');
    await migrateJobQueue({ pgPool: pool, logger: createQueueLogger(logger) });
    const { error } = await new Migrator({
      db,
      provider: { getMigrations },
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  });
};
