import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import { COVER_SIZES, getCoverStorageKey } from '@fullspin/contract/media';

import { AppError } from '../../core/errors';
import { createSquareJpeg } from '../../core/images';
import type { AppContext } from '../context';
import { readCoverImage } from './coverDownloads';

const COVER_CONCURRENCY = 4;

export type CoverContext = Pick<AppContext, 'db' | 'mediaStorage'>;

export interface CoverRequest {
  albumId: string;
  /** A file path or an HTTP URL. */
  location: string;
}

export interface CoverListener {
  onCoverStored(): void;
  onCoverFailed(location: string, reason: string): void;
}

/** The messages of `fetch` and of the image check leave the reason to their cause. */
const describeError = ({ message, cause }: Error): string =>
  cause instanceof Error && cause.message
    ? `${message} (${cause.message.split('\n')[0]})`
    : message;

/** Returns the cover key: a hash of the image, so that a cached URL never changes its content. */
const writeCoverFiles = async (
  { mediaStorage }: CoverContext,
  location: string,
): Promise<string> => {
  const image = await readCoverImage(location);
  const coverKey = createHash('sha256')
    .update(image)
    .digest('hex')
    .slice(0, 32);
  for (const size of ['list', 'story'] as const) {
    await mediaStorage.writeFile(
      getCoverStorageKey(coverKey, size),
      await createSquareJpeg(image, COVER_SIZES[size]),
    );
  }
  return coverKey;
};

/** Checks, resizes and stores each cover. A bad image is reported and skipped; unwritable storage throws. */
export const storeCovers = (
  context: CoverContext,
  requests: CoverRequest[],
  listener: CoverListener,
): Promise<void> => {
  const storeCover = async ({
    albumId,
    location,
  }: CoverRequest): Promise<void> => {
    const coverKey = await writeCoverFiles(context, location).catch(
      (error: Error) => {
        if (error instanceof AppError && error.code === 'storage_unavailable') {
          throw error;
        }
        listener.onCoverFailed(location, describeError(error));
      },
    );
    if (coverKey) {
      await context.db
        .updateTable('albums')
        .set({ cover_key: coverKey })
        .where('id', '=', albumId)
        .execute();
      listener.onCoverStored();
    }
  };
  return Readable.from(requests).forEach(storeCover, {
    concurrency: COVER_CONCURRENCY,
  });
};
