import { randomBytes } from 'node:crypto';

import {
  buildAlbumNameColumns,
  UNSAVED_ID,
} from '../../src/services/catalogue/catalogueRows';
import {
  lockCatalogue,
  saveAlbums,
  saveArtists,
} from '../../src/services/catalogue/catalogueWrites';
import { mapAlbumRow } from '../../src/services/rows/albumRow';

const findOrCreateArtist = async (db, { artist_name, artist_key }) => {
  const existingArtist = await db
    .selectFrom('artists')
    .select('id')
    .where('name_key', '=', artist_key)
    .where('name', '=', artist_name)
    .executeTakeFirst();
  if (existingArtist) {
    return existingArtist;
  }
  const artist = {
    id: UNSAVED_ID,
    name: artist_name,
    name_key: artist_key,
    is_member_added: false,
  };
  await saveArtists(db, [artist]);
  return artist;
};

/** Creates a searchable catalogue album and returns it as an `Album`. Albums with one `artistName` share an artist. */
export const createAlbum = (
  { db },
  {
    title = `Album ${randomBytes(4).toString('hex')}`,
    artistName = `Artist ${randomBytes(4).toString('hex')}`,
    releaseDate = '1997',
    genre = 'rock',
    trackCount = 10,
    popularity = 0,
  } = {},
) =>
  db.transaction().execute(async transaction => {
    await lockCatalogue(transaction);
    const nameColumns = buildAlbumNameColumns(artistName, title);
    const artist = await findOrCreateArtist(transaction, nameColumns);
    const album = {
      ...nameColumns,
      id: UNSAVED_ID,
      artist_id: artist.id,
      release_date: releaseDate,
      genre,
      track_count: trackCount,
      popularity,
      cover_key: null,
      is_member_added: false,
      source: 'test',
    };
    await saveAlbums(transaction, [album]);
    return mapAlbumRow({ ...album, album_id: album.id, album_title: title });
  });
