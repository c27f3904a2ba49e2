import { skipToken } from '@reduxjs/toolkit/query';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useResource } from '../../hooks/useResource';
import { useTranslation } from '../../hooks/useTranslation';
import { chatApi } from '../../redux/api/chat';
import { selectIsMember } from '../../redux/session';
import IconButton from '../IconButton';
import UnreadBadge from './UnreadBadge';

const ConversationsButton = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireMember = useRequireMember();
  const isMember = useAppSelector(selectIsMember);
  const queryArgument = isMember ? undefined : skipToken;
  // Keeps the threads cached, so that a message can be written offline before a first visit.
  usePagedResource(chatApi.endpoints.getThreads, queryArgument);
  const unread =
    useResource(chatApi.endpoints.getUnreadCount, queryArgument).data
      ?.unreadCount ?? 0;

  return (
    <View>
      <IconButton
        icon={Send}
        label={
          unread > 0 ? t('chat.titleWithUnread', { unread }) : t('chat.title')
        }
        onPress={() =>
          requireMember(() => navigation.navigate('Conversations'), {
            allowSuspended: true,
          })
        }
      />
      <View aria-hidden style={styles.badge}>
        <UnreadBadge count={unread} />
      </View>
    </View>
  );
};

export default ConversationsButton;

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
