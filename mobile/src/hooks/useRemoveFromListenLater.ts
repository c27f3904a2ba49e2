import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import { useCallback } from 'react';

import { t } from '../locales/i18n';
import { writeQueued } from '../redux/outbox/outboxSlice';
import { selectUserId } from '../redux/session';
import { useAppStore } from './useAppStore';
import { useToast } from './useToast';

/** Returns a function that removes an item and offers Undo, which restores its date and note. */
export const useRemoveFromListenLater = (): ((
  item: ListenLaterItem,
) => void) => {
  const { dispatch, getState } = useAppStore();
  const showToast = useToast();

  return useCallback(
    item => {
      const userId = selectUserId(getState());
      const restoreItem = (): void => {
        // The toast can outlive the session.
        if (selectUserId(getState()) === userId) {
          dispatch(writeQueued({ type: 'saveListenLater', item }));
        }
      };
      dispatch(writeQueued({ type: 'removeListenLater', item }));
      showToast(t('listenLater.removed'), {
        label: t('common.undo'),
        onPress: restoreItem,
      });
    },
    [dispatch, getState, showToast],
  );
};
