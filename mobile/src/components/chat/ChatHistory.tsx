import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePagedResource } from '../../hooks/usePagedResource';
import { chatApi } from '../../redux/api/chat';
import { buildChatItems } from '../../redux/chat/chatItems';
import { selectLiveMessages } from '../../redux/chat/chatSlice';
import { selectQueuedWrites } from '../../redux/outbox/outboxSlice';
import AppText from '../AppText';
import PagedList from '../PagedList';
import StoredMessage from './StoredMessage';
import UnsentMessage from './UnsentMessage';
import { useMarkRead } from './useMarkRead';

interface Props {
  threadId: string;
  onEditUnsent?: (body: string) => void;
}

const ChatHistory = ({ threadId, onEditUnsent }: Props): ReactElement => {
  const { t } = useTranslation();
  const messages = usePagedResource(chatApi.endpoints.listMessages, threadId);
  const items = buildChatItems({
    threadId,
    loadedMessages: messages.data ?? [],
    liveMessages: useAppSelector(selectLiveMessages),
    queuedWrites: useAppSelector(selectQueuedWrites),
  });
  useMarkRead(threadId, items);

  return (
    <PagedList
      inverted
      resource={messages}
      items={items}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item, index }) =>
        item.write ? (
          <UnsentMessage
            body={item.message.body}
            write={item.write}
            onEdit={onEditUnsent}
          />
        ) : (
          <StoredMessage message={item.message} isLatest={index === 0} />
        )
      }
      emptyState={
        <AppText color="secondary" isCentered>
          {t('chat.emptyThread')}
        </AppText>
      }
      refreshControl={undefined}
      contentContainerStyle={styles.content}
    />
  );
};

export default ChatHistory;

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm },
});
