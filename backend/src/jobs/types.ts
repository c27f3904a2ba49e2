import type { AppContext } from '../services/context';

/** A background task. It may run more than once for the same payload, so it must be idempotent. */
export interface JobDefinition {
  name: string;
  /** A cron expression in UTC. Without it, the task runs only through `enqueueJob`. */
  schedule?: string;
  /** Also runs the task whenever a worker connects, to continue work that a restart or an outage interrupted. */
  runsOnConnect?: boolean;
  /** `id` is the one passed to `enqueueJob`; a scheduled run has none. */
  run(context: AppContext, payload: { id: string }): Promise<void>;
}
