import { createContext, useLayoutEffect } from 'react';

import { useRequiredContext } from '../../hooks/useRequiredContext';

interface ModalLock {
  isDialogShown: boolean;
  setIsLocked(isLocked: boolean): void;
}

export const ModalLockContext = createContext<ModalLock | null>(null);

/**
 * Returns true while the caller may show its modal. It waits for an open dialog, and later
 * dialogs wait for it, because iOS cannot present two sibling modals at once.
 */
export const useModalLock = (isRequested: boolean): boolean => {
  const { isDialogShown, setIsLocked } = useRequiredContext(ModalLockContext);
  const isAcquired = isRequested && !isDialogShown;
  useLayoutEffect(() => {
    if (isAcquired) {
      setIsLocked(true);
      return () => setIsLocked(false);
    }
  }, [isAcquired, setIsLocked]);
  return isAcquired;
};
