import { createReadStream } from 'node:fs';

const COVER_MAX_BYTES = 30 * 1024 * 1024;
const DOWNLOAD_TIMEOUT_MS = 30_000;

export const isHttpUrl = (location: string): boolean =>
  /^https?:\/\//i.test(location);

const openDownload = async (
  url: string,
): Promise<AsyncIterable<Uint8Array>> => {
  const response = await fetch(url, {
    headers: { 'user-agent': 'Fullspin' },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`HTTP status ${response.status}`);
  }
  return response.body;
};

/** Reads the image at `location`, a file path or an HTTP URL. */
export const readCoverImage = async (location: string): Promise<Buffer> => {
  const stream: AsyncIterable<Uint8Array> = isHttpUrl(location)
    ? await openDownload(location)
    : createReadStream(location);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > COVER_MAX_BYTES) {
      throw new Error(`The image exceeds ${COVER_MAX_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
};
