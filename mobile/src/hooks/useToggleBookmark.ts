import type { Album } from '@fullspin/contract/albums';
import { useCallback } from 'react';

import { selectListenLaterItem } from '../redux/listenLater';
import { writeQueued } from '../redux/outbox/outboxSlice';
import { useAppStore } from './useAppStore';
import { useRemoveFromListenLater } from './useRemoveFromListenLater';
import { useRequireMember } from './useRequireMember';

/** Returns a function that saves `album` to Listen Later, or removes it if it is saved. */
export const useToggleBookmark = (): ((album: Album) => void) => {
  const { dispatch, getState } = useAppStore();
  const requireMember = useRequireMember();
  const removeItem = useRemoveFromListenLater();

  return useCallback(
    album => {
      const savedItem = selectListenLaterItem(getState(), album.id);
      const saveAlbum = (): void => {
        const item = { album, note: null, addedAt: new Date().toISOString() };
        dispatch(writeQueued({ type: 'saveListenLater', item }));
      };
      requireMember(savedItem ? () => removeItem(savedItem) : saveAlbum);
    },
    [dispatch, getState, removeItem, requireMember],
  );
};
