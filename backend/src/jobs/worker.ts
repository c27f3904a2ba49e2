import { parseCronItems, run, type Runner } from 'graphile-worker';

import { createQueueLogger } from '../db/jobQueue';
import type { AppContext } from '../services/context';
import { ACCOUNT_JOBS } from './accountJobs';
import { CATALOGUE_JOBS } from './catalogueJobs';
import { IMPORT_JOBS } from './importJobs';

const JOBS = [...ACCOUNT_JOBS, ...CATALOGUE_JOBS, ...IMPORT_JOBS];
const JOB_CONCURRENCY = 3;

export const startWorker = async (context: AppContext): Promise<Runner> => {
  const runner = await run({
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
  for (const { name } of JOBS.filter(job => job.runsAtStart)) {
    await runner.addJob(name, {}, { jobKey: name, maxAttempts: 1 });
  }
  return runner;
};
