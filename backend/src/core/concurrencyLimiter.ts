import { AppError } from './errors';

const RETRY_AFTER_SECONDS = 30;

interface ConcurrencyLimits {
  /** The plural noun in the error message, such as "exports". */
  taskName: string;
  maxPerAccount: number;
  maxPerInstance: number;
}

/** Starts `task`, or throws `rate_limited` synchronously if a limit is reached. */
export type RunLimited = <Result>(
  userId: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Limits how many long tasks this instance runs at a time. */
export const createConcurrencyLimiter = ({
  taskName,
  maxPerAccount,
  maxPerInstance,
}: ConcurrencyLimits): RunLimited => {
  const activeUserIds: string[] = [];

  return (userId, task) => {
    const accountTaskCount = activeUserIds.filter(id => id === userId).length;
    if (
      accountTaskCount >= maxPerAccount ||
      activeUserIds.length >= maxPerInstance
    ) {
      throw new AppError(
        'rate_limited',
        `The limit is ${maxPerAccount} concurrent ${taskName} per account and ${maxPerInstance} per server`,
        { retryAfterSeconds: RETRY_AFTER_SECONDS },
      );
    }
    const result = task();
    activeUserIds.push(userId);
    return result.finally(() =>
      activeUserIds.splice(activeUserIds.indexOf(userId), 1),
    );
  };
};
