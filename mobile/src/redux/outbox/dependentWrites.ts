import { getRecordKey, type Operation } from './operations';
import type { Write } from './outboxSlice';

/** Operations after which nothing of an earlier write to the same record remains. */
const SUPERSEDING_TYPES: Operation['type'][] = [
  'deleteLog',
  'deleteReview',
  'setRating',
  'removeListenLater',
];

const hasSameRecord = (a: Write, b: Write): boolean =>
  getRecordKey(a.operation) === getRecordKey(b.operation);

export const isSupersededBy = (write: Write, laterWrite: Write): boolean =>
  SUPERSEDING_TYPES.includes(laterWrite.operation.type) &&
  hasSameRecord(write, laterWrite);

/**
 * Returns `queue` after its write `rejected` was rejected. A write that a later one
 * supersedes is dropped. A log's creation absorbs the log's next edit, which could
 * only fail without it and may be the correction, and is then sent again.
 */
export const resolveDependentWrites = (
  queue: Write[],
  rejected: Write,
): Write[] => {
  const laterWrites = queue
    .slice(queue.indexOf(rejected) + 1)
    .filter(
      write => write.status === 'pending' && hasSameRecord(write, rejected),
    );
  if (laterWrites.some(write => isSupersededBy(rejected, write))) {
    return queue.filter(write => write !== rejected);
  }

  const [edit] = laterWrites;
  if (
    rejected.operation.type !== 'createLog' ||
    edit?.operation.type !== 'updateLog'
  ) {
    return queue;
  }
  const { log, ratingChange } = edit.operation;
  const creation: Write = {
    id: rejected.id,
    status: 'pending',
    operation: {
      type: 'createLog',
      log,
      ratingChange: ratingChange ?? rejected.operation.ratingChange,
    },
  };
  // The creation takes the position at which its stars were given, relative to other ratings.
  const [replaced, removed] = ratingChange
    ? [edit, rejected]
    : [rejected, edit];
  return queue
    .filter(write => write !== removed)
    .map(write => (write === replaced ? creation : write));
};
