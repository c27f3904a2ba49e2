import { EventEmitter } from 'node:events';

import {
  parseCronItems,
  run,
  type Runner,
  type WorkerEvents,
} from 'graphile-worker';

import { createQueueLogger, enqueueJob } from '../db/jobQueue';
import type { AppContext } from '../services/context';
import { ACCOUNT_JOBS } from './accountJobs';
import { CATALOGUE_JOBS } from './catalogueJobs';
import { IMPORT_JOBS } from './importJobs';

const JOBS = [...ACCOUNT_JOBS, ...CATALOGUE_JOBS, ...IMPORT_JOBS];
const JOB_CONCURRENCY = 3;

const enqueueRecoveryJobs = ({ db, logger }: AppContext): void => {
  for (const { name } of JOBS.filter(job => job.runsOnConnect)) {
    enqueueJob(db, name, 'all').catch((error: unknown) =>
      logger.warn({ err: error }, `Enqueuing ${name} failed`),
    );
  }
};

export const startWorker = (context: AppContext): Promise<Runner> => {
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', () => enqueueRecoveryJobs(context));
  return run({
    events,
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createQueueLogger(context.logger),
    taskList: Object.fromEntries(
      JOBS.map(job => [
        job.name,
        (payload: unknown) => job.run(context, payload as { id: string }),
      ]),
    ),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) =>
        // The next scheduled run is the retry.
        schedule
          ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }]
          : [],
      ),
    ),
  });
};
