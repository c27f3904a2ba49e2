import type { Album } from '@fullspin/contract/albums';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { useCallback } from 'react';

import { t } from '../locales/i18n';
import { selectIsBookmarked } from '../redux/listenLater';
import { useAppStore } from './useAppStore';
import type { DialogOption } from './useDialog';
import { useToggleBookmark } from './useToggleBookmark';

type GetBookmarkOption = (album: Album) => DialogOption<() => void>;

/** Returns a function that builds the menu option that stands in for the bookmark button of `album`. */
export const useBookmarkOption = (): GetBookmarkOption => {
  const { getState } = useAppStore();
  const toggleBookmark = useToggleBookmark();

  return useCallback(
    album => {
      const isBookmarked = selectIsBookmarked(getState(), album.id);
      return {
        label: t(isBookmarked ? 'listenLater.remove' : 'listenLater.add'),
        icon: isBookmarked ? BookmarkX : Bookmark,
        value: () => toggleBookmark(album),
      };
    },
    [getState, toggleBookmark],
  );
};
