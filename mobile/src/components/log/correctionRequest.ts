import type { LogSheetRequest } from '../../hooks/useLogSheet';
import type { Write } from '../../redux/outbox/outboxSlice';
import { getChangedValues, toLogFormValues } from '../../utils/logForm';

/** Returns the request that reopens the form of a rejected write, or null if it has no form. */
export const toCorrectionRequest = (write: Write): LogSheetRequest | null => {
  const { operation, error } = write;
  if (operation.type === 'updateReview') {
    const { album, previousReview, review } = operation;
    return {
      subject: { type: 'review', album, review: previousReview },
      rejection: {
        write,
        values: { body: review.body, hasSpoilers: review.hasSpoilers },
      },
    };
  }
  if (operation.type !== 'createLog' && operation.type !== 'updateLog') {
    return null;
  }

  const { album, id } = operation.log;
  const values = toLogFormValues(operation.log);
  // An edit of a log that another device has deleted can be saved as that log again.
  if (operation.type === 'createLog' || error?.code === 'not_found') {
    return {
      subject: { type: 'newLog', album, rejectedLogId: id },
      rejection: { write, values },
    };
  }
  const log = operation.previousLog;
  return {
    subject: { type: 'log', album, log },
    rejection: {
      write,
      values: getChangedValues(toLogFormValues(log), values),
    },
  };
};
