import type { Log } from '@fullspin/contract/logs';

import type { RatingChange } from './operations';
import type { Write } from './outboxSlice';

// A projection applies the local writes to a resource's data. It must be
// idempotent, because the data may already include a write whose response was lost.

export const getRatingChanges = (writes: Write[]): RatingChange[] =>
  writes.flatMap(
    ({ operation }) =>
      ('ratingChange' in operation && operation.ratingChange) || [],
  );

/** Returns the user's stars for `albumId`, given the `stars` that the server reported. */
export const projectStars = (
  albumId: string,
  stars: number | null,
  writes: Write[],
): number | null => {
  const lastChange = getRatingChanges(writes)
    .filter(({ album }) => album.id === albumId)
    .pop();
  return lastChange ? (lastChange.rating?.stars ?? null) : stars;
};

export interface LocalLog extends Log {
  isWaitingToSync?: boolean;
}

const compareLatestFirst = (a: Log, b: Log): number => {
  if (a.listenedOn !== b.listenedOn) {
    return a.listenedOn < b.listenedOn ? 1 : -1;
  }
  return Date.parse(b.createdAt) - Date.parse(a.createdAt);
};

interface LogListScope {
  hasNextPage: boolean;
  /** The list's filter, such as a year or an album. */
  includesLog?: (log: Log) => boolean;
}

/** Applies `writes` to the loaded part of a list of the user's logs, latest listen first. */
export const projectLogs = (
  logs: Log[],
  writes: Write[],
  { hasNextPage, includesLog = () => true }: LogListScope,
): LocalLog[] => {
  if (!writes.some(({ operation }) => 'log' in operation)) {
    return logs;
  }
  const oldestLoadedDate = hasNextPage
    ? (logs[logs.length - 1]?.listenedOn ?? '')
    : '';
  const logsById = new Map<string, LocalLog>(logs.map(log => [log.id, log]));
  for (const { operation, status } of writes) {
    if (!('log' in operation)) {
      continue;
    }
    const { log } = operation;
    const isWaitingToSync = status === 'pending';
    // A synced log that is older than the loaded pages arrives with its own page.
    const isInRange = isWaitingToSync || log.listenedOn >= oldestLoadedDate;
    if (operation.type !== 'deleteLog' && isInRange && includesLog(log)) {
      logsById.set(log.id, { ...log, isWaitingToSync });
    } else {
      logsById.delete(log.id);
    }
  }
  return [...logsById.values()].sort(compareLatestFirst);
};
