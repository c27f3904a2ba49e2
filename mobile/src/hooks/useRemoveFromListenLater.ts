import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { writeQueued } from '../redux/outbox/outboxSlice';
import { useAppDispatch } from './useAppStore';
import { useToast } from './useToast';

/** Returns a function that removes an item and offers Undo, which restores its date and note. */
export const useRemoveFromListenLater = (): ((
  item: ListenLaterItem,
) => void) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    item => {
      dispatch(writeQueued({ type: 'removeListenLater', item }));
      showToast(t('listenLater.removed'), {
        label: t('common.undo'),
        onPress: () => dispatch(writeQueued({ type: 'saveListenLater', item })),
      });
    },
    [dispatch, showToast, t],
  );
};
