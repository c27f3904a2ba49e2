import type { Message, ServerFrame } from '@fullspin/contract/chat';
import type { Notification } from '@fullspin/contract/notifications';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_RETAINED_COUNT = 100;

interface ChatState {
  isConnected: boolean;
  /** The latest messages from the socket, newest first. They show until a refetch includes them. */
  liveMessages: Message[];
  /** The latest notifications, newest first. One can arrive by both socket and push. */
  notifications: Notification[];
}

const initialState: ChatState = {
  isConnected: false,
  liveMessages: [],
  notifications: [],
};

const prependUnique = <Item extends { id: string }>(
  items: Item[],
  item: Item,
): Item[] =>
  items.some(({ id }) => id === item.id)
    ? items
    : [item, ...items].slice(0, MAX_RETAINED_COUNT);

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    frameReceived: (state, { payload: frame }: PayloadAction<ServerFrame>) => {
      if (frame.type === 'ready') {
        state.isConnected = true;
      } else if (frame.type === 'message.new') {
        state.liveMessages = prependUnique(state.liveMessages, frame.message);
      } else if (frame.type === 'notification') {
        state.notifications = prependUnique(
          state.notifications,
          frame.notification,
        );
      }
    },
    socketClosed: state => {
      state.isConnected = false;
    },
  },
  selectors: {
    selectIsChatConnected: state => state.isConnected,
    selectLiveMessages: state => state.liveMessages,
    selectLatestNotification: state => state.notifications[0],
  },
});

export const { frameReceived, socketClosed } = chatSlice.actions;
export const {
  selectIsChatConnected,
  selectLiveMessages,
  selectLatestNotification,
} = chatSlice.selectors;
