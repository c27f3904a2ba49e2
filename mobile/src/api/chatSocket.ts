import type { ClientFrame, ServerFrame } from '@fullspin/contract/chat';

import { getBackoffDelayMs } from '../utils/backoff';
import type { ApiClient } from './apiClient';

const CONNECTION_TIMEOUT_MS = 15_000;

export interface ChatSocket {
  /** Replaces any current connection, and reconnects with backoff until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Does nothing unless the socket is open. */
  sendFrame(frame: ClientFrame): void;
}

interface Handlers {
  onFrame(frame: ServerFrame): void;
  onClose(): void;
}

export const createChatSocket = (
  apiUrl: string,
  apiClient: ApiClient,
  { onFrame, onClose }: Handlers,
): ChatSocket => {
  let socket: WebSocket | undefined;
  /** The connection timeout while connecting, and the reconnection delay while closed. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryIndex = 0;

  const sendFrame = (frame: ClientFrame): void => {
    if (socket && socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  };

  const disconnect = (): void => {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, {
        onopen: null,
        onmessage: null,
        onclose: null,
      }).close();
      socket = undefined;
      onClose();
    }
  };

  const scheduleReconnection = (): void => {
    disconnect();
    timer = setTimeout(connect, getBackoffDelayMs(retryIndex++));
  };

  const handleFrame = (frame: ServerFrame): void => {
    if (frame.type === 'ready') {
      clearTimeout(timer);
      retryIndex = 0;
    } else if (
      frame.type === 'error' &&
      ['unauthenticated', 'account_deleting'].includes(frame.error.code)
    ) {
      // The next connection uses the new token. A rejected refresh ends the session.
      apiClient.refreshTokens().catch(() => {});
    }
    onFrame(frame);
  };

  const connect = (): void => {
    disconnect();
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/chat`);
    socket.onopen = () =>
      sendFrame({
        type: 'auth',
        accessToken: apiClient.getTokens()?.accessToken ?? '',
      });
    socket.onmessage = ({ data }) =>
      handleFrame(JSON.parse(String(data)) as ServerFrame);
    socket.onclose = scheduleReconnection;
    timer = setTimeout(scheduleReconnection, CONNECTION_TIMEOUT_MS);
  };

  return { connect, disconnect, sendFrame };
};
