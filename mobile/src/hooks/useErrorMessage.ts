import { useCallback } from 'react';

import { toApiError } from '../api/apiError';
import { useTranslation } from './useTranslation';

/** Returns a function that converts any caught error to a sentence in the user's language. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const { code, retryAfterSeconds } = toApiError(error);
      if (!retryAfterSeconds) {
        return t(`errors.${code}`);
      }
      const minutes = Math.ceil(retryAfterSeconds / 60);
      return minutes > 90
        ? t('errors.retryInHours', { count: Math.ceil(minutes / 60) })
        : t('errors.retryInMinutes', { count: minutes });
    },
    [t],
  );
};
