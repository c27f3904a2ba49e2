import type { Album } from '@fullspin/contract/albums';
import type { Genre } from '@fullspin/contract/genres';
import { getCoverStorageKey, getMediaUrl } from '@fullspin/contract/media';

export const ALBUM_COLUMNS = [
  'albums.id as album_id',
  'albums.title as album_title',
  'albums.artist_id',
  'albums.artist_name',
  'albums.release_date',
  'albums.genre',
  'albums.cover_key',
] as const;

export interface AlbumRow {
  album_id: string;
  album_title: string;
  artist_id: string;
  artist_name: string;
  release_date: string | null;
  genre: Genre | null;
  cover_key: string | null;
}

export const mapAlbumRow = (row: AlbumRow): Album => ({
  id: row.album_id,
  title: row.album_title,
  artistId: row.artist_id,
  artistName: row.artist_name,
  releaseDate: row.release_date,
  genre: row.genre,
  coverUrl:
    row.cover_key && getMediaUrl(getCoverStorageKey(row.cover_key, 'list')),
});
