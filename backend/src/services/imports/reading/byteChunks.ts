import { setImmediate } from 'node:timers/promises';

const CHUNK_SIZE_BYTES = 8 * 1024;

/** Bounds the memory and the uninterrupted CPU time that one line or JSON record can take. */
export const RECORD_MAX_BYTES = 256 * 1024;

/** Yields `content` in small chunks, and lets the event loop serve other requests between them. */
export async function* splitIntoChunks(
  content: Buffer,
): AsyncGenerator<Buffer, void> {
  for (let start = 0; start < content.length; start += CHUNK_SIZE_BYTES) {
    yield content.subarray(start, start + CHUNK_SIZE_BYTES);
    await setImmediate();
  }
}
