import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslation } from '../../hooks/useTranslation';
import type { Write } from '../../redux/outbox/outboxSlice';

/** Returns the reason that the server rejected `write`, in the user's language. */
export const useRejectionReason = (
  write: Write | undefined,
): string | undefined => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (
    write?.operation.type === 'updateLog' &&
    write.error?.code === 'not_found'
  ) {
    return t('log.deletedElsewhere');
  }
  if (
    write?.operation.type === 'updateLog' &&
    write.error?.code === 'conflict'
  ) {
    return t('log.reviewedElsewhere');
  }
  // The form accepts a date that the server rejects only if the device's clock is ahead.
  return write?.error?.fields?.listenedOn
    ? t('log.dateRejected')
    : write && getErrorMessage(write.error);
};
