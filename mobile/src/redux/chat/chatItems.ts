import type { Message, SendMessageInput } from '@fullspin/contract/chat';

import type { Write } from '../outbox/outboxSlice';

export type ChatItem =
  | { message: Message; write?: undefined }
  | { message: SendMessageInput; write: Write };

interface Sources {
  threadId: string;
  loadedMessages: Message[];
  liveMessages: Message[];
  queuedWrites: Write[];
}

/** Merges a thread's stored, live and unsent messages, oldest first and without duplicates. */
export const buildChatItems = ({
  threadId,
  loadedMessages,
  liveMessages,
  queuedWrites,
}: Sources): ChatItem[] => {
  const lastLoadedNumber = loadedMessages[0]?.sequenceNumber ?? 0;
  const messages = [
    ...liveMessages.filter(
      message =>
        message.threadId === threadId &&
        message.sequenceNumber > lastLoadedNumber,
    ),
    ...loadedMessages,
  ].sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  const storedIds = new Set(messages.map(({ id }) => id));

  const items: ChatItem[] = messages.map(message => ({ message }));
  for (const write of queuedWrites) {
    const { operation } = write;
    if (
      operation.type === 'sendMessage' &&
      operation.message.threadId === threadId &&
      !storedIds.has(operation.message.id)
    ) {
      items.push({ message: operation.message, write });
    }
  }
  return items;
};
