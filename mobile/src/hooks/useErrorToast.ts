import { useCallback } from 'react';

import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

/** Returns a function that shows a failed request's error in a toast. */
export const useErrorToast = (): ((error: unknown) => void) => {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => showToast(getErrorMessage(error)),
    [getErrorMessage, showToast],
  );
};
