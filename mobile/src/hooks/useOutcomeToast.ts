import { useErrorMessage } from './useErrorMessage';
import { useToast } from './useToast';

type ShowOutcome = (
  request: Promise<{ error?: unknown }>,
  successMessage: string,
) => Promise<boolean>;

/** Returns a function that awaits a mutation, then shows `successMessage` or the error. It resolves with true on success. */
export const useOutcomeToast = (): ShowOutcome => {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return async (request, successMessage) => {
    const { error } = await request;
    showToast(error ? getErrorMessage(error) : successMessage);
    return !error;
  };
};
