import type { Log } from '@fullspin/contract/logs';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';

import { t } from '../locales/i18n';
import { refreshAlbumHistory } from '../redux/albumHistory';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useAppStore';
import { useBookmarkOption } from './useBookmarkOption';
import { useDeleteLog } from './useDeleteLog';
import { useDeleteReview } from './useDeleteReview';
import { useDialog } from './useDialog';
import { useLogSheet } from './useLogSheet';
import { useRequireMember } from './useRequireMember';

/** Returns a function that opens the menu of one of the user's own logs. */
export const useLogMenu = (): ((log: Log) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const { showMenu } = useDialog();
  const { editLog } = useLogSheet();
  const deleteLog = useDeleteLog();
  const deleteReview = useDeleteReview();
  const getBookmarkOption = useBookmarkOption();

  return useCallback(
    async log => {
      const { album, review, stars } = log;
      // Loads while the menu is open: the deletion's confirmation depends on the other logs.
      const historyRefresh = dispatch(refreshAlbumHistory(album.id));
      const runAction = await showMenu<() => void>(album.title, [
        { label: t('log.editLog'), icon: Pencil, value: () => editLog(log) },
        getBookmarkOption(album),
        {
          label: t('album.shareStory'),
          icon: Share,
          value: () =>
            navigation.navigate('Story', {
              subject: { type: 'album', album, stars, review },
            }),
        },
        review
          ? {
              label: t('log.deleteReview'),
              icon: MessageSquareX,
              isDestructive: true,
              value: () =>
                requireMember(() => deleteReview({ type: 'log', album, log })),
            }
          : {
              label: t('log.addReview'),
              icon: MessageSquarePlus,
              value: () => editLog(log),
            },
        {
          label: t('log.deleteLog'),
          icon: Trash,
          isDestructive: true,
          value: () =>
            requireMember(() => historyRefresh.then(() => deleteLog(log))),
        },
      ]);
      runAction?.();
    },
    [
      deleteLog,
      deleteReview,
      dispatch,
      editLog,
      getBookmarkOption,
      navigation,
      requireMember,
      showMenu,
    ],
  );
};
