import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AppError } from '../core/errors';
import type { MediaStorage } from './mediaStorage';

export const createDiskStorage = (mediaDirectory: string): MediaStorage => {
  // Files are sharded by their first two characters to bound the directory size.
  const resolvePath = (key: string): string => {
    const { dir, base } = path.parse(key);
    return path.join(mediaDirectory, dir, base.slice(0, 2), base);
  };

  return {
    writeFile: async (key, content) => {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      try {
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (cause) {
        // A partial file, as on a full disk, would outlive its owner's account.
        await rm(temporaryPath, { force: true }).catch(() => {});
        throw new AppError(
          'storage_unavailable',
          'Media storage is not writable',
          { cause },
        );
      }
    },
    readFile: async key => {
      try {
        return await readFile(resolvePath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw new AppError(
          'storage_unavailable',
          'Media storage is not readable',
          { cause: error },
        );
      }
    },
    deleteFile: key => rm(resolvePath(key), { force: true }),
  };
};
