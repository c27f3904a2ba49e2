import { Logger as QueueLogger } from 'graphile-worker';
import { sql } from 'kysely';

import type { Logger } from '../core/logger';
import type { Database } from './database';

/**
 * Enqueues `taskName` for the row `id`, atomically with the transaction `db`.
 * A queued job with the same task and id is replaced, not duplicated.
 */
export const enqueueJob = async (
  db: Database,
  taskName: string,
  id: string,
): Promise<void> => {
  await sql`
    select graphile_worker.add_job(
      ${taskName}, ${JSON.stringify({ id })}::json, job_key := ${`${taskName}:${id}`}
    )
  `.execute(db);
};

/** Forwards graphile-worker's errors to `logger` and its other messages at debug level. */
export const createQueueLogger = (logger: Logger): QueueLogger =>
  new QueueLogger(
    () => (level, message) =>
      logger[level === 'error' ? 'error' : 'debug'](message),
  );
