import { buildSearchText } from '@fullspin/contract/searchText';
import { type RawBuilder, sql } from 'kysely';

import { acquireLock } from '../../db/advisoryLock';
import type { Database, DatabaseTransaction } from '../../db/database';
import { saveSearchEntries, type SearchEntry } from '../search/searchIndex';
import {
  type StoredAlbum,
  type StoredArtist,
  UNSAVED_ID,
} from './catalogueRows';

/** An artist to save, with the other names by which search finds them. */
export type ArtistWithAliases = StoredArtist & { aliases?: string[] };

/** The search text of an album's other titles, and of its artist's names. */
export interface AlbumAliases {
  titleText: string;
  artistText: string;
}

/** Serializes the transactions that match and create albums, so that no two create the same one. */
export const lockCatalogue = (
  transaction: DatabaseTransaction,
): Promise<void> => acquireLock(transaction, 'catalogue');

/** Does the same for artists. A transaction that takes both locks calls `lockCatalogue` first. */
export const lockArtists = (transaction: DatabaseTransaction): Promise<void> =>
  acquireLock(transaction, 'artists');

const WRITTEN_COLUMNS = {
  artists: ['name', 'name_key', 'is_member_added'],
  albums: [
    'artist_id',
    'artist_name',
    'title',
    'release_date',
    'genre',
    'track_count',
    'popularity',
    'is_member_added',
    'source',
    'artist_key',
    'title_key',
    'search_text',
  ],
};

type TableName = keyof typeof WRITTEN_COLUMNS;

const buildInsert = (
  tableName: TableName,
  columnNames: string[],
  rows: object[],
): RawBuilder<unknown> => {
  const table = sql.table(tableName);
  const columns = sql.raw(columnNames.join());
  return sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(rows, columnNames)})
  `;
};

/** Inserts or updates `rows`, but not their search entries. An existing album keeps its cover. */
export const saveCatalogueRows = async (
  db: Database,
  tableName: TableName,
  rows: { id: string }[],
): Promise<void> => {
  const columnNames = WRITTEN_COLUMNS[tableName];
  const savedRows = rows.filter(row => row.id !== UNSAVED_ID);
  const unsavedRows = rows.filter(row => row.id === UNSAVED_ID);
  if (savedRows.length > 0) {
    const assignments = columnNames.map(
      column => `${column} = excluded.${column}`,
    );
    await sql`
      ${buildInsert(tableName, ['id', ...columnNames], savedRows)}
      on conflict (id) do update set ${sql.raw(assignments.join())}
    `.execute(db);
  }
  if (unsavedRows.length > 0) {
    // Rows take ascending ids in the order of their insertion.
    const result = await sql<{ id: string }>`
      with inserted as (${buildInsert(tableName, columnNames, unsavedRows)} returning id)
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

export const buildAlbumEntry = (
  album: StoredAlbum,
  aliases: AlbumAliases[],
): SearchEntry => ({
  id: album.id,
  searchText: [
    album.search_text,
    ...aliases.map(({ titleText }) => titleText),
  ].join(' '),
  inheritedText: aliases.map(({ artistText }) => artistText).join(' '),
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
  await saveSearchEntries(
    db,
    'album_search',
    albums.map(album => buildAlbumEntry(album, [])),
  );
};
