import type { ServerFrame } from '@fullspin/contract/chat';
import type { NotificationType } from '@fullspin/contract/notifications';
import type { TagDescription } from '@reduxjs/toolkit/query';

import type { TagType } from '../api/baseApi';
import { refetchTags } from '../api/refetchTags';
import { syncRequested } from '../outbox/outboxSender';
import { accountSwitched } from '../rootReducer';
import { selectUserId } from '../session';
import { refreshProfile } from '../sessionThunks';
import type { StartListening } from '../types';
import {
  frameReceived,
  selectIsChatConnected,
  socketClosed,
} from './chatSlice';

const NOTIFICATION_TAGS: Record<NotificationType, TagType[]> = {
  message: [],
  follower: ['Follows', 'User'],
  followRequest: ['Follows', 'User'],
  like: ['Reviews'],
};

const getFrameTags = (frame: ServerFrame): TagDescription<TagType>[] => {
  switch (frame.type) {
    // Catches up on what was sent while the socket was closed.
    case 'ready':
      return ['Threads', 'Messages'];
    case 'message.new':
      return ['Threads', { type: 'Messages', id: frame.message.threadId }];
    case 'message.read':
      return ['Threads', { type: 'Messages', id: frame.threadId }];
    case 'notification':
      return NOTIFICATION_TAGS[frame.notification.type];
    case 'error':
      return frame.error.code === 'thread_frozen' ? ['Threads'] : [];
  }
};

export const startChatListeners = (startListening: StartListening): void => {
  startListening({
    actionCreator: accountSwitched,
    effect: (_action, { extra }) => extra.chatSocket.disconnect(),
  });

  startListening({
    actionCreator: syncRequested,
    effect: (_action, { extra, getState }) => {
      if (selectUserId(getState()) && !selectIsChatConnected(getState())) {
        extra.chatSocket.connect();
      }
    },
  });

  // The server closes the socket on suspension, so the status may have changed by the reconnection.
  startListening({
    actionCreator: socketClosed,
    effect: async (_action, { cancelActiveListeners, condition, dispatch }) => {
      cancelActiveListeners();
      await condition((_nextAction, state) => selectIsChatConnected(state));
      dispatch(refreshProfile());
    },
  });

  startListening({
    actionCreator: frameReceived,
    effect: async ({ payload: frame }, { dispatch }) => {
      if (frame.type === 'ready') {
        dispatch(syncRequested());
      }
      await dispatch(refetchTags(getFrameTags(frame)));
    },
  });
};
