import type { Album } from '@fullspin/contract/albums';
import type { AlbumReview } from '@fullspin/contract/reviews';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import {
  type ReviewSubject,
  useDeleteReview,
} from '../../hooks/useDeleteReview';
import { type DialogOption, useDialog } from '../../hooks/useDialog';
import { useLogSheet } from '../../hooks/useLogSheet';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useRequireMember } from '../../hooks/useRequireMember';
import { t } from '../../locales/i18n';
import { selectAlbumHistory } from '../../redux/albumHistory';
import { selectUserId } from '../../redux/session';

type MenuOption = DialogOption<() => void>;

/** Returns a function that opens the review's menu: Report, or for its author Edit, Share and Delete. */
export const useReviewMenu = (
  album: Album,
  review: AlbumReview,
): (() => Promise<void>) => {
  const { getState } = useAppStore();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const openReport = useOpenReport();
  const { showMenu } = useDialog();
  const { openLogSheet } = useLogSheet();
  const deleteReview = useDeleteReview();

  const getAuthorOptions = (): MenuOption[] => {
    const log = selectAlbumHistory(getState(), album.id).logs.find(
      ({ id }) => id === review.logId,
    );
    const subject: ReviewSubject = log
      ? { type: 'log', album, log }
      : { type: 'review', album, review };
    return [
      {
        label: t('log.editReview'),
        icon: Pencil,
        value: () => openLogSheet({ subject }),
      },
      {
        label: t('album.shareStory'),
        icon: Share,
        value: () =>
          navigation.navigate('Story', {
            subject: { type: 'album', album, stars: review.stars, review },
          }),
      },
      {
        label: t('log.deleteReview'),
        icon: Trash,
        isDestructive: true,
        value: () => requireMember(() => deleteReview(subject)),
      },
    ];
  };

  const reportOption: MenuOption = {
    label: t('album.reportReview'),
    icon: Flag,
    value: () => openReport({ targetType: 'review', targetId: review.id }),
  };

  return async () => {
    const { id: authorId, handle } = review.author;
    const runAction = await showMenu(
      t('album.reviewBy', { handle }),
      authorId === selectUserId(getState())
        ? getAuthorOptions()
        : [reportOption],
    );
    runAction?.();
  };
};
