import type { Thread } from '@fullspin/contract/chat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectQueuedWrites } from '../../redux/outbox/outboxSlice';
import AppText from '../AppText';
import MemberRow from '../MemberRow';
import UnreadBadge from './UnreadBadge';

interface Props {
  thread: Thread;
}

const ThreadRow = ({
  thread: { id, user, lastMessage, unreadCount },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const isOwnMessage = lastMessage !== null && lastMessage.senderId !== user.id;
  const hasUnsentMessage = useAppSelector(selectQueuedWrites).some(
    ({ operation }) =>
      operation.type === 'sendMessage' && operation.message.threadId === id,
  );

  return (
    <MemberRow
      user={user}
      subtitle={
        isOwnMessage
          ? t('chat.ownPreview', { body: lastMessage.body })
          : lastMessage?.body
      }
      onPress={() => navigation.navigate('Chat', { threadId: id })}
      status={
        <View style={styles.status}>
          {lastMessage && (
            <AppText variant="time" color="secondary">
              {formatAge(lastMessage.createdAt)}
            </AppText>
          )}
          <UnreadBadge count={unreadCount} />
        </View>
      }
    >
      {hasUnsentMessage && (
        <AppText variant="label" color="danger">
          {t('chat.hasUnsent')}
        </AppText>
      )}
    </MemberRow>
  );
};

export default ThreadRow;

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: SPACING.xs },
});
