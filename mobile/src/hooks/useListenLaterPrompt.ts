import type { Album } from '@fullspin/contract/albums';
import { useCallback } from 'react';

import { t } from '../locales/i18n';
import { selectListenLaterItem } from '../redux/listenLater';
import { useAppStore } from './useAppStore';
import { useDialog } from './useDialog';
import { useRemoveFromListenLater } from './useRemoveFromListenLater';

/** Returns the function to call after a log or a rating. If the album is in Listen Later, it offers removal. */
export const useListenLaterPrompt = (): ((album: Album) => Promise<void>) => {
  const store = useAppStore();
  const { askConfirmation } = useDialog();
  const removeItem = useRemoveFromListenLater();

  return useCallback(
    async album => {
      const item = selectListenLaterItem(store.getState(), album.id);
      if (!item) {
        return;
      }
      const isConfirmed = await askConfirmation({
        title: t('listenLater.promptTitle'),
        message: t('listenLater.promptMessage', { title: album.title }),
        confirmLabel: t('common.remove'),
        cancelLabel: t('listenLater.keep'),
      });
      if (isConfirmed) {
        removeItem(item);
      }
    },
    [askConfirmation, removeItem, store],
  );
};
