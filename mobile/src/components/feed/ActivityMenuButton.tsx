import type { FeedItem } from '@fullspin/contract/feed';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { useBlockUser } from '../../hooks/useBlockUser';
import { useDialog } from '../../hooks/useDialog';
import { type ReportTarget, useOpenReport } from '../../hooks/useOpenReport';
import { useTranslation } from '../../hooks/useTranslation';
import RowMenuButton from '../RowMenuButton';

/** A log without a review has no text of its own, so the report is of its author. */
const getReportTarget = (item: FeedItem): ReportTarget => {
  if ('list' in item) {
    return { targetType: 'list', targetId: item.list.id };
  }
  return item.log.review
    ? { targetType: 'review', targetId: item.log.review.id }
    : { targetType: 'profile', targetId: item.actor.id };
};

interface Props {
  item: FeedItem;
}

const ActivityMenuButton = ({ item }: Props): ReactElement => {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const blockUser = useBlockUser();
  const { showMenu } = useDialog();
  const { handle } = item.actor;

  const openMenu = async (): Promise<void> => {
    const choice = await showMenu(handle, [
      { value: 'report', label: t('feed.report'), icon: Flag },
      {
        value: 'block',
        label: t('profile.blockUser', { handle }),
        icon: Ban,
        isDestructive: true,
      },
    ]);
    if (choice === 'report') {
      openReport(getReportTarget(item));
    } else if (choice === 'block') {
      blockUser(item.actor);
    }
  };

  return (
    <RowMenuButton
      label={t('feed.postOptions', { handle })}
      onPress={openMenu}
    />
  );
};

export default ActivityMenuButton;
