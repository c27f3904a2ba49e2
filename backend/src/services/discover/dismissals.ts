import type { Database } from '../../db/database';

export const dismissAlbum = async (
  db: Database,
  userId: string,
  albumId: string,
): Promise<void> => {
  await db
    .insertInto('dismissals')
    .values({ user_id: userId, album_id: albumId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
};
