import { randomBytes } from 'node:crypto';

import { ALBUM_COLUMNS, mapAlbumRow } from '../../src/services/rows/albumRow';

/** Creates a catalogue album and returns it as an `Album`. Albums with one `artistName` share an artist. */
export const createAlbum = async (
  { db },
  {
    title = `Album ${randomBytes(4).toString('hex')}`,
    artistName = `Artist ${randomBytes(4).toString('hex')}`,
    releaseDate = '1997',
    genre = 'rock',
    trackCount = 10,
    popularity = 0,
  } = {},
) => {
  const artist =
    (await db
      .selectFrom('artists')
      .select('id')
      .where('name', '=', artistName)
      .executeTakeFirst()) ??
    (await db
      .insertInto('artists')
      .values({ name: artistName })
      .returning('id')
      .executeTakeFirstOrThrow());
  const row = await db
    .insertInto('albums')
    .values({
      artist_id: artist.id,
      artist_name: artistName,
      title,
      release_date: releaseDate,
      genre,
      track_count: trackCount,
      popularity,
    })
    .returning(ALBUM_COLUMNS)
    .executeTakeFirstOrThrow();
  return mapAlbumRow(row);
};
