import { type Album, getReleaseYear } from '@fullspin/contract/albums';
import type { AddAlbumInput } from '@fullspin/contract/catalogue';
import { sql } from 'kysely';

import { addToGroup, groupBy } from '../../core/collections';
import type { Database, DatabaseTransaction } from '../../db/database';
import { mapAlbumRow } from '../rows/albumRow';
import {
  buildAlbumNameColumns,
  type StoredAlbum,
  type StoredArtist,
  UNSAVED_ID,
} from './catalogueRows';
import {
  lockArtists,
  lockCatalogue,
  saveAlbums,
  saveArtists,
} from './catalogueWrites';
import { getNamesakeKey, selectNamesakeIds, unzipAlbumKeys } from './namesakes';

/** An input without a year also matches a sole namesake of any year. */
export const findSameAlbum = (
  namesakes: StoredAlbum[],
  year: number | null,
): StoredAlbum | undefined =>
  year === null && namesakes.length === 1
    ? namesakes[0]
    : namesakes.find(album => getReleaseYear(album.release_date) === year);

/** Sets each album's `artist_id` to the highest-ranked artist of that name, or to a new member-added artist. */
const assignArtists = async (
  transaction: DatabaseTransaction,
  albums: StoredAlbum[],
): Promise<void> => {
  const albumsByArtistKey = groupBy(albums, album => album.artist_key);
  await lockArtists(transaction);
  const { rows } = await sql<StoredArtist>`
    select distinct on (name_key) * from artists
    where name_key = any(${[...albumsByArtistKey.keys()]})
    order by name_key, (select weight from artist_search where id = artists.id) desc, id
  `.execute(transaction);
  const artistsByKey = new Map(rows.map(artist => [artist.name_key, artist]));
  for (const { artist_key, artist_name } of albums) {
    if (!artistsByKey.has(artist_key)) {
      artistsByKey.set(artist_key, {
        id: UNSAVED_ID,
        name: artist_name,
        name_key: artist_key,
        is_member_added: true,
      });
    }
  }
  const artists = [...artistsByKey.values()];
  await saveArtists(
    transaction,
    artists.filter(artist => artist.id === UNSAVED_ID),
  );
  for (const artist of artists) {
    for (const album of albumsByArtistKey.get(artist.name_key) ?? []) {
      album.artist_id = artist.id;
    }
  }
};

/**
 * Returns one album per input, in order: the album with that artist, title and year, or a new
 * member-added one. It takes the catalogue lock, so call it before `saveRatingChanges`.
 */
export const findOrCreateMemberAlbums = async (
  transaction: DatabaseTransaction,
  userId: string,
  inputs: AddAlbumInput[],
  findExistingAlbum: typeof findSameAlbum = findSameAlbum,
): Promise<Album[]> => {
  if (inputs.length === 0) {
    return [];
  }
  const drafts = inputs.map((input): StoredAlbum => ({
    id: UNSAVED_ID,
    artist_id: UNSAVED_ID,
    release_date: input.year?.toString() ?? null,
    genre: input.genre ?? null,
    track_count: null,
    popularity: 0,
    cover_key: null,
    is_member_added: true,
    source: null,
    ...buildAlbumNameColumns(input.artistName, input.title),
  }));

  await lockCatalogue(transaction);
  const { rows } = await sql<StoredAlbum>`
    select * from albums where id = any(array(${selectNamesakeIds(unzipAlbumKeys(drafts))}))
    order by is_member_added, popularity desc, id
  `.execute(transaction);
  const namesakesByKey = groupBy(rows, getNamesakeKey);
  const newAlbums: StoredAlbum[] = [];
  const albums = drafts.map(draft => {
    const key = getNamesakeKey(draft);
    const existingAlbum = findExistingAlbum(
      namesakesByKey.get(key) ?? [],
      getReleaseYear(draft.release_date),
    );
    if (!existingAlbum) {
      addToGroup(namesakesByKey, key, draft);
      newAlbums.push(draft);
    }
    return existingAlbum ?? draft;
  });
  await assignArtists(transaction, newAlbums);
  await saveAlbums(transaction, newAlbums);

  const memberAddedIds = albums
    .filter(album => album.is_member_added)
    .map(album => album.id);
  await sql`
    insert into album_additions (user_id, album_id)
    select ${userId}, unnest(${memberAddedIds}::bigint[])
    on conflict do nothing
  `.execute(transaction);
  return albums.map(album =>
    mapAlbumRow({ ...album, album_id: album.id, album_title: album.title }),
  );
};

export const addMemberAlbum = async (
  db: Database,
  userId: string,
  input: AddAlbumInput,
): Promise<Album> => {
  const [album] = await db
    .transaction()
    .execute(transaction =>
      findOrCreateMemberAlbums(transaction, userId, [input]),
    );
  return album!;
};
