import type { WebSocket } from '@fastify/websocket';
import type { ClientFrame } from '@fullspin/contract/chat';

import { AppError, createValidationError } from '../../core/errors';
import {
  assertNotSuspended,
  assertOnboarded,
  loadCaller,
} from '../../services/auth/callers';
import { markMessagesRead, sendMessage } from '../../services/chat/messages';
import type { AppContext } from '../../services/context';
import { convertToAppError } from '../hooks/errors';
import {
  decodeFrame,
  getFrameId,
  readFrames,
  sendFrame,
  validateFrame,
} from './frames';
import { CLOSE_CODES, type SocketHub } from './socketHub';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

interface Dependencies {
  context: AppContext;
  hub: SocketHub;
  consumeWriteLimit(userId: string): Promise<void>;
}

/** Returns the session id. */
const authenticateSocket = async (
  { context, hub }: Dependencies,
  socket: WebSocket,
  frame: ClientFrame,
): Promise<string> => {
  if (frame.type !== 'auth') {
    throw new AppError(
      'unauthenticated',
      'The first frame must have type "auth"',
    );
  }
  const caller = await loadCaller(
    context.db,
    context.tokenCodec.verifyAccessToken(frame.accessToken),
  );
  assertOnboarded(caller);
  await hub.addSocket(socket, caller);
  // The session may have ended before the hub could deliver its disconnect event.
  return (await loadCaller(context.db, caller.sessionId)).sessionId;
};

const handleFrame = async (
  { context, consumeWriteLimit }: Dependencies,
  sessionId: string,
  frame: ClientFrame,
): Promise<void> => {
  if (frame.type === 'auth') {
    throw createValidationError({
      type: 'must not be "auth" after authentication',
    });
  }
  const { userId, status } = await loadCaller(context.db, sessionId);
  await consumeWriteLimit(userId);
  if (frame.type === 'message.send') {
    assertNotSuspended(status);
    await sendMessage(context, userId, frame);
  } else {
    await markMessagesRead(context.db, userId, frame);
  }
};

/** Handles the socket's frames one at a time, in order, until it closes. */
export const serveSocket = async (
  dependencies: Dependencies,
  socket: WebSocket,
): Promise<void> => {
  const closeSocket = (): void => socket.close(CLOSE_CODES.policyViolation);
  const authenticationTimer = setTimeout(
    closeSocket,
    AUTHENTICATION_TIMEOUT_MS,
  ).unref();
  let sessionId: string | undefined;

  for await (const data of readFrames(socket)) {
    const json = decodeFrame(data);
    try {
      if (sessionId) {
        await handleFrame(dependencies, sessionId, validateFrame(json));
      } else {
        sessionId = await authenticateSocket(
          dependencies,
          socket,
          validateFrame(json),
        );
        clearTimeout(authenticationTimer);
        sendFrame(socket, { type: 'ready' });
      }
    } catch (error) {
      const appError = convertToAppError(error as Error);
      if (appError.code === 'internal_error') {
        dependencies.context.logger.error({ err: error }, 'Frame failed');
      }
      sendFrame(socket, {
        type: 'error',
        id: getFrameId(json),
        error: appError.toErrorBody(),
      });
      if (!sessionId) {
        return closeSocket();
      }
    }
  }
};
