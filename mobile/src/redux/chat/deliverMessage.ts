import type { SendMessageInput } from '@fullspin/contract/chat';
import { ERROR_STATUSES } from '@fullspin/contract/errors';
import type { Action } from '@reduxjs/toolkit';

import type { ApiError } from '../../api/apiError';
import type { Listener } from '../types';
import { frameReceived, socketClosed } from './chatSlice';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;

const isResponseTo = (messageId: string, action: Action): boolean => {
  if (!frameReceived.match(action)) {
    return false;
  }
  const frame = action.payload;
  return (
    (frame.type === 'message.new' && frame.message.id === messageId) ||
    (frame.type === 'error' && frame.id === messageId)
  );
};

/** Sends a message over the socket. Resolves with the error, or undefined once the server has stored it. */
export const deliverMessage = async (
  { extra, take }: Listener,
  { id, threadId, body }: SendMessageInput,
): Promise<ApiError | undefined> => {
  extra.chatSocket.sendFrame({ type: 'message.send', id, threadId, body });
  const result = await take(
    action => socketClosed.match(action) || isResponseTo(id, action),
    ACKNOWLEDGEMENT_TIMEOUT_MS,
  );
  if (!result) {
    // A network change can leave a socket open that no longer carries data.
    extra.chatSocket.connect();
    return { code: 'timeout' };
  }

  const [action] = result;
  if (!frameReceived.match(action)) {
    return { code: 'network' };
  }
  const frame = action.payload;
  return frame.type === 'error'
    ? { code: frame.error.code, status: ERROR_STATUSES[frame.error.code] }
    : undefined;
};
