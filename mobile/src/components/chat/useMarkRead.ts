import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ChatItem } from '../../redux/chat/chatItems';
import { selectIsChatConnected } from '../../redux/chat/chatSlice';
import { selectUserId } from '../../redux/session';

/** Marks the thread's messages as read while it is on screen and the app is in the foreground. */
export const useMarkRead = (threadId: string, items: ChatItem[]): void => {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const isConnected = useAppSelector(selectIsChatConnected);
  const isFocused = useIsFocused();
  const sequenceNumber = items
    .flatMap(item => (item.write ? [] : item.message))
    .reverse()
    .find(
      ({ senderId, readAt }) => senderId !== userId && readAt === null,
    )?.sequenceNumber;

  useEffect(() => {
    if (!isConnected || !isFocused || sequenceNumber === undefined) {
      return;
    }
    const markRead = (): void => {
      if (AppState.currentState === 'active') {
        dispatch((_dispatch, _getState, { chatSocket }) =>
          chatSocket.sendFrame({
            type: 'message.read',
            threadId,
            sequenceNumber,
          }),
        );
      }
    };
    markRead();
    const subscription = AppState.addEventListener('change', markRead);
    return () => subscription.remove();
  }, [dispatch, isConnected, isFocused, sequenceNumber, threadId]);
};
