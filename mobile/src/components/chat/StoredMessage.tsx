import type { Message } from '@fullspin/contract/chat';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useTranslation } from '../../hooks/useTranslation';
import { selectUserId } from '../../redux/session';
import { joinDetails } from '../../utils/albums';
import { getToday, toLocalDate } from '../../utils/dates';
import Bubble from './Bubble';

interface Props {
  message: Message;
  isLatest: boolean;
}

const StoredMessage = ({ message, isLatest }: Props): ReactElement => {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const { showMenu } = useDialog();
  const { formatShortDate, formatTime } = useFormatters();
  const isOwn = useAppSelector(selectUserId) === message.senderId;
  const date = toLocalDate(new Date(message.createdAt));

  const openMenu = async (): Promise<void> => {
    if (
      await showMenu(t('chat.message'), [
        { value: true, label: t('chat.report'), icon: Flag },
      ])
    ) {
      openReport({ targetType: 'message', targetId: message.id });
    }
  };

  const caption = joinDetails([
    date !== getToday() && formatShortDate(date),
    formatTime(message.createdAt),
    isOwn && isLatest && message.readAt && t('chat.read'),
    message.visibility === 'hidden' && t('chat.hidden'),
  ]);
  return (
    <Bubble
      body={message.body}
      caption={caption}
      isOwn={isOwn}
      onPress={isOwn ? undefined : openMenu}
    />
  );
};

export default StoredMessage;
