import { buildSearchText, createNameKey } from '@fullspin/contract/searchText';
import { type Selectable, sql } from 'kysely';

import { acquireLock } from '../../db/advisoryLock';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { CatalogueTables } from '../../db/tables/catalogue';
import { saveSearchEntries, type SearchIndexer } from '../search/searchIndex';

export type StoredArtist = Selectable<CatalogueTables['artists']>;
export type StoredAlbum = Selectable<CatalogueTables['albums']>;
export type AlbumNameColumns = Pick<
  StoredAlbum,
  'artist_name' | 'title' | 'artist_key' | 'title_key' | 'search_text'
>;

/** A row to save, with the other names by which search finds it. */
export type WithAliases<Row> = Row & { aliases?: string[] };

/** Serializes the transactions that match and create albums, so that no two create the same one. */
export const lockCatalogue = (
  transaction: DatabaseTransaction,
): Promise<void> => acquireLock(transaction, 'catalogue');

export const buildAlbumNameColumns = (
  artistName: string,
  title: string,
): AlbumNameColumns => ({
  artist_name: artistName,
  title,
  artist_key: createNameKey(artistName),
  title_key: createNameKey(title),
  search_text: buildSearchText(artistName, title),
});

/** The `id` of a row that is not saved yet. `saveArtists` and `saveAlbums` replace it in place. */
export const UNSAVED_ID = '';

const assignIds = async (
  db: Database,
  tableName: 'artists' | 'albums',
  rows: { id: string }[],
): Promise<void> => {
  const unsavedRows = rows.filter(row => row.id === UNSAVED_ID);
  const result = await sql<{ id: string }>`
    select nextval(${`${tableName}_id_seq`}) as id from generate_series(1, ${unsavedRows.length})
  `.execute(db);
  unsavedRows.forEach((row, index) => Object.assign(row, result.rows[index]));
};

/** Inserts or updates `artists` and their search entries. */
export const saveArtists = async (
  db: Database,
  artists: WithAliases<StoredArtist>[],
  indexEntries: SearchIndexer = saveSearchEntries,
): Promise<void> => {
  if (artists.length === 0) {
    return;
  }
  await assignIds(db, 'artists', artists);
  await sql`
    insert into artists
    select * from json_populate_recordset(null::artists, ${JSON.stringify(artists)})
    on conflict (id) do update set
      name = excluded.name,
      name_key = excluded.name_key,
      is_member_added = excluded.is_member_added
  `.execute(db);
  await indexEntries(
    db,
    'artist_search',
    artists.map(({ id, name, aliases = [], is_member_added }) => ({
      id,
      searchText: buildSearchText(name, ...aliases),
      popularity: 0,
      isMemberAdded: is_member_added,
    })),
  );
};

/** Inserts or updates `albums` and their search entries. An existing album keeps its cover. */
export const saveAlbums = async (
  db: Database,
  albums: WithAliases<StoredAlbum>[],
  indexEntries: SearchIndexer = saveSearchEntries,
): Promise<void> => {
  if (albums.length === 0) {
    return;
  }
  await assignIds(db, 'albums', albums);
  await sql`
    insert into albums
    select * from json_populate_recordset(null::albums, ${JSON.stringify(albums)})
    on conflict (id) do update set
      artist_id = excluded.artist_id,
      artist_name = excluded.artist_name,
      title = excluded.title,
      release_date = excluded.release_date,
      genre = excluded.genre,
      track_count = excluded.track_count,
      popularity = excluded.popularity,
      is_member_added = excluded.is_member_added,
      source = excluded.source,
      artist_key = excluded.artist_key,
      title_key = excluded.title_key,
      search_text = excluded.search_text
  `.execute(db);
  await indexEntries(
    db,
    'album_search',
    albums.map(album => ({
      id: album.id,
      searchText: `${album.search_text} ${buildSearchText(...(album.aliases ?? []))}`,
      popularity: album.popularity,
      isMemberAdded: album.is_member_added,
    })),
  );
};
