import { buildSearchText } from '@fullspin/contract/searchText';
import { type RawBuilder, sql } from 'kysely';

import { acquireLock } from '../../db/advisoryLock';
import { bindRows, type ColumnTypes } from '../../db/bindRows';
import type { Database, DatabaseTransaction } from '../../db/database';
import { saveSearchEntries, type SearchEntry } from '../search/searchIndex';
import {
  type StoredAlbum,
  type StoredArtist,
  UNSAVED_ID,
} from './catalogueRows';

/** An artist to save, with the other names by which search finds them. */
export type ArtistWithAliases = StoredArtist & { aliases?: string[] };

/** Serializes the transactions that match and create albums, so that no two create the same one. */
export const lockCatalogue = (
  transaction: DatabaseTransaction,
): Promise<void> => acquireLock(transaction, 'catalogue');

/** Does the same for artists. A transaction that takes both locks calls `lockCatalogue` first. */
export const lockArtists = (transaction: DatabaseTransaction): Promise<void> =>
  acquireLock(transaction, 'artists');

interface StoredRows {
  artists: StoredArtist;
  albums: StoredAlbum;
}

type TableName = keyof StoredRows;

const WRITTEN_COLUMNS: { [Name in TableName]: ColumnTypes<StoredRows[Name]> } =
  {
    artists: { name: 'text', name_key: 'text', is_member_added: 'boolean' },
    albums: {
      artist_id: 'bigint',
      artist_name: 'text',
      title: 'text',
      release_date: 'text',
      genre: 'text',
      track_count: 'integer',
      popularity: 'integer',
      is_member_added: 'boolean',
      source: 'text',
      artist_key: 'text',
      title_key: 'text',
      search_text: 'text',
    },
  };

const buildInsert = <Row extends object>(
  tableName: TableName,
  columnTypes: ColumnTypes<Row>,
  rows: Row[],
): RawBuilder<unknown> => sql`
  insert into ${sql.table(tableName)} (${sql.raw(Object.keys(columnTypes).join())}) ${bindRows(rows, columnTypes)}
`;

/** Inserts or updates `rows`, but not their search entries. An existing album keeps its cover. */
export const saveCatalogueRows = async <Name extends TableName>(
  db: Database,
  tableName: Name,
  rows: StoredRows[Name][],
): Promise<void> => {
  const columnTypes: ColumnTypes<StoredRows[Name]> = WRITTEN_COLUMNS[tableName];
  const savedRows = rows.filter(row => row.id !== UNSAVED_ID);
  const unsavedRows = rows.filter(row => row.id === UNSAVED_ID);
  if (savedRows.length > 0) {
    const assignments = Object.keys(columnTypes).map(
      column => `${column} = excluded.${column}`,
    );
    await sql`
      ${buildInsert(tableName, { id: 'bigint', ...columnTypes }, savedRows)}
      on conflict (id) do update set ${sql.raw(assignments.join())}
    `.execute(db);
  }
  if (unsavedRows.length > 0) {
    // Rows take ascending ids in the order of their insertion.
    const result = await sql<{ id: string }>`
      with inserted as (${buildInsert(tableName, columnTypes, unsavedRows)} returning id)
      select id from inserted order by id
    `.execute(db);
    unsavedRows.forEach((row, index) => Object.assign(row, result.rows[index]));
  }
};

export const buildArtistEntry = ({
  id,
  name,
  aliases = [],
  is_member_added,
}: ArtistWithAliases): SearchEntry => ({
  id,
  searchText: buildSearchText(name, ...aliases),
  popularity: 0,
  isMemberAdded: is_member_added,
});

export const buildAlbumEntry = (album: StoredAlbum): SearchEntry => ({
  id: album.id,
  searchText: album.search_text,
  popularity: album.popularity,
  isMemberAdded: album.is_member_added,
});

/** Inserts or updates `artists` and their search entries. */
export const saveArtists = async (
  db: Database,
  artists: ArtistWithAliases[],
): Promise<void> => {
  if (artists.length === 0) {
    return;
  }
  await saveCatalogueRows(db, 'artists', artists);
  await saveSearchEntries(db, 'artist_search', artists.map(buildArtistEntry));
};

/** Inserts or updates `albums` and their search entries. */
export const saveAlbums = async (
  db: Database,
  albums: StoredAlbum[],
): Promise<void> => {
  if (albums.length === 0) {
    return;
  }
  await saveCatalogueRows(db, 'albums', albums);
  await saveSearchEntries(db, 'album_search', albums.map(buildAlbumEntry));
};
