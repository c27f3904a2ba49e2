import { type RawBuilder, sql } from 'kysely';

import type { Bindables } from '../../db/precompiledQuery';

export interface AlbumKeys {
  artist_key: string;
  title_key: string;
}

/** Albums with an equal result are namesakes: they have the same artist name and title. */
export const getNamesakeKey = (album: AlbumKeys): string =>
  `${album.artist_key} ${album.title_key}`;

/** A list of `AlbumKeys` as parallel arrays. */
export interface AlbumKeyArrays {
  artistKeys: string[];
  titleKeys: string[];
}

export const unzipAlbumKeys = (keys: AlbumKeys[]): AlbumKeyArrays => ({
  artistKeys: keys.map(key => key.artist_key),
  titleKeys: keys.map(key => key.title_key),
});

/** Selects the `id` of every album that has one of `keys`. An appended `order by` can use `popularity`. */
export const selectNamesakeIds = (
  keys: Bindables<AlbumKeyArrays>,
): RawBuilder<unknown> =>
  // `offset 0` keeps the subquery from being flattened, so that each key is one index look-up.
  sql`
    select namesake.id
    from unnest(
      (select ${keys.artistKeys}::text[]),
      (select ${keys.titleKeys}::text[])
    ) as keys (artist_key, title_key),
    lateral (
      select id, popularity from albums
      where artist_key = keys.artist_key and title_key = keys.title_key offset 0
    ) as namesake
  `;
