import { PassThrough } from 'node:stream';

import type { WebSocket } from '@fastify/websocket';
import {
  type ClientFrame,
  clientFrameSchema,
  type ServerFrame,
} from '@fullspin/contract/chat';
import { z } from 'zod';

import { createValidationError } from '../../core/errors';

const SEND_BUFFER_MAX_BYTES = 2 ** 20;

const identifiedFrameSchema = z.object({ id: z.string() });

/**
 * Yields each frame's data until `socket` closes, and pauses it while frames are queued up.
 * `events.on` does the same, but preallocates 32 KB for every socket.
 */
export const readFrames = (socket: WebSocket): AsyncIterable<Buffer> => {
  const queue = new PassThrough({ objectMode: true });
  queue.on('drain', () => socket.resume());
  socket.on('message', data => {
    if (queue.writable && !queue.write(data)) {
      socket.pause();
    }
  });
  socket.once('close', () => queue.end());
  return queue;
};

/** Returns undefined for malformed JSON, which then fails validation like any other non-frame. */
export const decodeFrame = (data: Buffer): unknown => {
  try {
    return JSON.parse(data.toString());
  } catch {
    return undefined;
  }
};

/** Reads the id of a frame that may be otherwise invalid, so that its error can name it. */
export const getFrameId = (json: unknown): string | null =>
  identifiedFrameSchema.safeParse(json).data?.id ?? null;

export const validateFrame = (json: unknown): ClientFrame => {
  const result = clientFrameSchema.safeParse(json);
  if (!result.success) {
    throw createValidationError(
      Object.fromEntries(
        result.error.issues.map(({ path, message }) => [
          path.join('.') || 'frame',
          message,
        ]),
      ),
    );
  }
  return result.data;
};

/** Disconnects a peer that has stopped reading, whose frames would otherwise accumulate in memory. */
export const sendFrame = (socket: WebSocket, frame: ServerFrame): void => {
  if (socket.bufferedAmount > SEND_BUFFER_MAX_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(frame));
  }
};
