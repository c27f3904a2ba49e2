import type { Config } from './core/config';
import { createLogger, type Logger } from './core/logger';
import { createSmtpMailer } from './core/mailer';
import { createTokenCodec } from './core/tokens';
import { connectDatabase } from './db/database';
import { isDatabaseUnavailable } from './db/errors';
import { migrateDatabase } from './db/migrate';
import { startWorker } from './jobs/worker';
import { buildServer } from './server';
import type { AppContext } from './services/context';
import { createDiskStorage } from './storage/diskStorage';

export interface RunningApplication {
  url: string;
  /** Finishes the requests and jobs in progress, then closes the database pool. */
  stop(): Promise<void>;
}

export const createContext = (
  config: Config,
  logger: Logger = createLogger('info'),
): AppContext => ({
  ...connectDatabase(config.DATABASE_URL, logger),
  databaseUrl: config.DATABASE_URL,
  logger,
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  mediaStorage: createDiskStorage(config.MEDIA_DIR),
  tokenCodec: createTokenCodec(config.TOKEN_SECRET),
});

/** Migrates the database, then starts the API and the job worker. */
export const startApplication = async (
  context: AppContext,
  config: Config,
): Promise<RunningApplication> => {
  await migrateDatabase(context, context.logger);
  const server = await buildServer(context, config.TRUST_PROXY);
  const url = await server.listen({ host: config.HOST, port: config.PORT });
  // graphile-worker does not await the query that releases a job, so an outage would end the process.
  process.on('unhandledRejection', (error: Error) => {
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
    context.logger.warn({ err: error }, 'Background query failed');
  });
  const worker = await startWorker(context);
  return {
    url,
    stop: async () => {
      await Promise.all([server.close(), worker.stop()]);
      await context.pool.end();
    },
  };
};
