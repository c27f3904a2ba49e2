import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { getAvatarStorageKey } from '@fullspin/contract/media';
import { ZipFile } from 'yazl';

import type { DatabaseTransaction } from '../../db/database';
import { runSnapshotTransaction } from '../../db/snapshotTransaction';
import type { MediaStorage } from '../../storage/mediaStorage';
import type { AppContext } from '../context';
import { CSV_GENERATORS } from './csvFiles';
import { EXPORT_JSON_FILE_NAME } from './exportFormat';
import { generateJsonFile } from './jsonFile';

const FILE_GENERATORS = {
  [EXPORT_JSON_FILE_NAME]: generateJsonFile,
  ...CSV_GENERATORS,
};

const readAvatar = async (
  snapshot: DatabaseTransaction,
  mediaStorage: MediaStorage,
  userId: string,
): Promise<Buffer | null> => {
  const { avatarKey } = await snapshot
    .selectFrom('profiles')
    .select('avatar_key as avatarKey')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return avatarKey
    ? mediaStorage.readFile(getAvatarStorageKey(avatarKey))
    : null;
};

/**
 * Writes the account's ZIP file to `output`, from one database snapshot and no faster than
 * `output` is read. If `output` closes early, it releases the connection and rejects.
 */
export const writeAccountArchive = async (
  { db, mediaStorage }: AppContext,
  userId: string,
  output: Writable,
): Promise<void> => {
  const archive = new ZipFile();
  archive.outputStream.pipe(output);
  const abortController = new AbortController();
  output.once('close', () => abortController.abort());

  await runSnapshotTransaction(db, async snapshot => {
    const avatar = await readAvatar(snapshot, mediaStorage, userId);
    if (avatar) {
      archive.addBuffer(avatar, 'avatar.jpg', { compress: false });
    }
    for (const [fileName, generateFile] of Object.entries(FILE_GENERATORS)) {
      const content = new PassThrough();
      archive.addReadStream(content, fileName);
      await pipeline(generateFile(snapshot, userId), content, {
        signal: abortController.signal,
      });
    }
  });
  archive.end();
};
