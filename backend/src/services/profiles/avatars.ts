import { randomUUID } from 'node:crypto';

import {
  getAvatarStorageKey,
  type UploadedAvatar,
} from '@fullspin/contract/media';
import { sql } from 'kysely';

import { createSquareJpeg } from '../../core/images';
import type { AppContext } from '../context';

const AVATAR_SIZE = 320;

export const storeAvatar = async (
  { db, mediaStorage }: AppContext,
  userId: string,
  image: Buffer,
): Promise<UploadedAvatar> => {
  const content = await createSquareJpeg(image, AVATAR_SIZE);
  const avatarKey = randomUUID();
  // The row is written first, so that every stored file has an owner.
  await db
    .insertInto('avatars')
    .values({ key: avatarKey, user_id: userId })
    .execute();
  await mediaStorage.writeFile(getAvatarStorageKey(avatarKey), content);
  return { avatarKey };
};

/** Deletes avatars that are over a day old and that no profile uses. */
export const deleteUnusedAvatars = ({
  db,
  mediaStorage,
}: AppContext): Promise<void> =>
  db.transaction().execute(async transaction => {
    const avatars = await transaction
      .deleteFrom('avatars')
      .where('created_at', '<', sql<string>`now() - interval '1 day'`)
      .where(
        sql<boolean>`not exists (select from profiles where id = avatars.user_id and avatar_key = avatars.key)`,
      )
      .returning('key')
      .execute();
    for (const { key } of avatars) {
      await mediaStorage.deleteFile(getAvatarStorageKey(key));
    }
  });
