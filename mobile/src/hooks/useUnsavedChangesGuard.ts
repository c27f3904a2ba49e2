import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useDialog } from './useDialog';
import { useTranslation } from './useTranslation';

/** Asks before Back drops unsaved changes. Call the returned `allowLeaving` before leaving after a save. */
export const useUnsavedChangesGuard = (
  hasUnsavedChanges: boolean,
): (() => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await askConfirmation({
        title: t('common.discardChangesTitle'),
        message: t('common.discardChangesMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
};
