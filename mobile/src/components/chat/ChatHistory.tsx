import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNextPageRequest } from '../../hooks/useNextPageRequest';
import { usePagedResource } from '../../hooks/usePagedResource';
import { useTranslation } from '../../hooks/useTranslation';
import { chatApi } from '../../redux/api/chat';
import { buildChatItems, type ChatItem } from '../../redux/chat/chatItems';
import { selectLiveMessages } from '../../redux/chat/chatSlice';
import { selectQueuedWrites } from '../../redux/outbox/outboxSlice';
import AppText from '../AppText';
import ResourceFallback from '../ResourceFallback';
import StoredMessage from './StoredMessage';
import UnsentMessage from './UnsentMessage';
import { useMarkRead } from './useMarkRead';

const BOTTOM_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

interface Props {
  threadId: string;
  onEditUnsent?: (body: string) => void;
}

const ChatHistory = ({ threadId, onEditUnsent }: Props): ReactElement => {
  const { t } = useTranslation();
  const messages = usePagedResource(chatApi.endpoints.getMessages, threadId);
  const items = buildChatItems({
    threadId,
    loadedMessages: messages.data ?? [],
    liveMessages: useAppSelector(selectLiveMessages),
    queuedWrites: useAppSelector(selectQueuedWrites),
  });
  useMarkRead(threadId, items);

  const requestOlderMessages = useNextPageRequest(messages);

  // Sending a message reveals it, wherever the history is scrolled to.
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const lastWriteId = items[items.length - 1]?.write?.id;
  useEffect(() => {
    if (lastWriteId) {
      listRef.current?.scrollToEnd();
    }
  }, [lastWriteId]);

  if (items.length === 0) {
    return (
      <View style={styles.placeholder}>
        {messages.data ? (
          <AppText color="secondary" isCentered>
            {t('chat.emptyThread')}
          </AppText>
        ) : (
          <ResourceFallback resource={messages} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item, index }) =>
        item.write ? (
          <UnsentMessage
            body={item.message.body}
            write={item.write}
            onEdit={onEditUnsent}
          />
        ) : (
          <StoredMessage
            message={item.message}
            isLatest={index === items.length - 1}
          />
        )
      }
      ListHeaderComponent={
        messages.hasNextPage ? (
          <ResourceFallback
            resource={{
              error: messages.error,
              refetch: async () => messages.fetchNextPage(),
            }}
          />
        ) : null
      }
      onStartReached={requestOlderMessages}
      onStartReachedThreshold={1}
      maintainVisibleContentPosition={BOTTOM_ANCHORING}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
};

export default ChatHistory;

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', padding: SPACING.lg },
  content: { paddingVertical: SPACING.sm },
});
