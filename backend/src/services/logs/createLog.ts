import type { CreateLogInput, Log } from '@fullspin/contract/logs';

import { batchCalls } from '../../core/batching';
import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import { isDatabaseUnavailable } from '../../db/errors';
import { runUserTransaction, tryLockUsers } from '../../db/userTransaction';
import { insertLogs, type LogRequest } from './insertLogs';
import { findOwnLog } from './logQueries';

/** Creates a log. Repeating `input.id` returns the existing log and changes nothing. */
export const createLog = (
  db: Database,
  userId: string,
  input: CreateLogInput,
): Promise<Log> =>
  runUserTransaction(db, userId, async transaction => {
    const newLogs = await insertLogs(transaction, [{ userId, input }]);
    const log =
      newLogs.get(userId) ?? (await findOwnLog(transaction, userId, input.id));
    if (!log) {
      throw new AppError('conflict', 'id is already in use');
    }
    return log;
  });

/**
 * Creates the logs of `requests` in one transaction. The result is undefined for a request that
 * is not its user's first, whose user is locked by another transaction, or whose id already exists.
 */
const createLogBatch = (
  db: Database,
  requests: readonly LogRequest[],
): Promise<(Log | undefined)[]> =>
  db.transaction().execute(async transaction => {
    const userIds = [...new Set(requests.map(request => request.userId))];
    const lockedUsers = await tryLockUsers(transaction, { userIds });
    const acceptedRequests = lockedUsers.map(user =>
      requests.find(request => request.userId === user.id)!,
    );
    const newLogs = await insertLogs(transaction, acceptedRequests);
    return requests.map(request =>
      acceptedRequests.includes(request)
        ? newLogs.get(request.userId)
        : undefined,
    );
  });

/** Returns `createLog` with group commit: the concurrent calls of different users share a transaction. */
export const createLogWriter = (
  db: Database,
): ((userId: string, input: CreateLogInput) => Promise<Log>) => {
  const createInBatch = batchCalls((requests: readonly LogRequest[]) =>
    createLogBatch(db, requests),
  );
  return async (userId, input) => {
    const log = await createInBatch({ userId, input }).catch((error: Error) => {
      if (isDatabaseUnavailable(error)) {
        throw error;
      }
      // Another request may have caused the error, so this one is repeated alone.
      return undefined;
    });
    return log ?? createLog(db, userId, input);
  };
};
