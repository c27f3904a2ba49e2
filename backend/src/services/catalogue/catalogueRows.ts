import { buildSearchText, createNameKey } from '@fullspin/contract/searchText';
import type { Selectable } from 'kysely';

import type { CatalogueTables } from '../../db/tables/catalogue';

export type StoredArtist = Selectable<CatalogueTables['artists']>;
export type StoredAlbum = Selectable<CatalogueTables['albums']>;
export type AlbumNameColumns = Pick<
  StoredAlbum,
  'artist_name' | 'title' | 'artist_key' | 'title_key' | 'search_text'
>;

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
