import path from 'node:path';

import type { z } from 'zod';

import { configSchema, parseConfig } from '../../core/config';
import { createLogger } from '../../core/logger';
import {
  connectDatabase,
  type Database,
  type DatabaseConnection,
} from '../../db/database';
import { isDatabaseUnavailable } from '../../db/errors';
import { migrateDatabase } from '../../db/migrate';

const logger = createLogger('error');

/** Runs `callback` on a new pool for DATABASE_URL, then disconnects. `extraSettings` are SET statements. */
export const runWithConnection = async (
  callback: (connection: DatabaseConnection) => Promise<void>,
  extraSettings?: string[],
): Promise<void> => {
  const config = parseConfig(
    configSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const connection = connectDatabase(
    config.DATABASE_URL,
    logger,
    extraSettings,
  );
  try {
    await callback(connection);
  } finally {
    await connection.pool.end();
  }
};

/** Runs `callback` on the migrated database at DATABASE_URL, then disconnects. */
export const runWithDatabase = (
  callback: (db: Database) => Promise<void>,
): Promise<void> =>
  runWithConnection(async connection => {
    await migrateDatabase(connection, logger);
    await callback(connection.db).catch((cause: Error) => {
      throw isDatabaseUnavailable(cause)
        ? new Error(
            `The database at DATABASE_URL became unavailable, and the command is safe to repeat: ${cause.message}`,
            { cause },
          )
        : cause;
    });
  });

/** npm runs a script in the package root, and passes the caller's working directory as INIT_CWD. */
export const resolveArgumentPath = (argument: string): string =>
  path.resolve(process.env.INIT_CWD ?? '', argument);

/** Validates the `values` of `parseArgs`. The error names each invalid option. */
export const parseOptions = <Options>(
  schema: z.ZodType<Options>,
  values: unknown,
): Options => {
  const result = schema.safeParse(values);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `--${issue.path.join()}: ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
};
