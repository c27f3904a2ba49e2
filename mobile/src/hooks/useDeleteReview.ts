import { useCallback } from 'react';

import { t } from '../locales/i18n';
import type { Operation } from '../redux/outbox/operations';
import { writeQueued } from '../redux/outbox/outboxSlice';
import type { LogSubject } from '../utils/logForm';
import { useAppDispatch } from './useAppStore';
import { useDialog } from './useDialog';
import { useToast } from './useToast';

export type ReviewSubject = Exclude<LogSubject, { type: 'newLog' }>;

// A review with a log is deleted through the log, because its own id may still be provisional.
const buildOperation = (subject: ReviewSubject): Operation =>
  subject.type === 'log'
    ? {
        type: 'updateLog',
        log: { ...subject.log, review: null },
        previousLog: subject.log,
        changes: { review: null },
      }
    : { ...subject, type: 'deleteReview' };

/** Returns a function that deletes a review after a confirmation. Its log stays. */
export const useDeleteReview = (): ((
  subject: ReviewSubject,
) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const { askConfirmation } = useDialog();
  const showToast = useToast();

  return useCallback(
    async subject => {
      const isConfirmed = await askConfirmation({
        title: t('log.deleteReviewTitle'),
        message: t('log.deleteReviewMessage'),
        confirmLabel: t('log.deleteReview'),
        isDestructive: true,
      });
      if (isConfirmed) {
        dispatch(writeQueued(buildOperation(subject)));
        showToast(t('log.reviewDeleted'));
      }
    },
    [askConfirmation, dispatch, showToast],
  );
};
