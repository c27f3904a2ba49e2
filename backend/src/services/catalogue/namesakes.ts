import { type RawBuilder, sql } from 'kysely';

import type { Bindable, Bindables } from '../../db/precompiledQuery';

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

/** Compares a name key column of `albums` with `key`, in the form that the indexes on its hash need. */
export const hasNameKey = (
  columnName: keyof AlbumKeys,
  key: Bindable<string | null>,
): RawBuilder<boolean> => {
  const column = sql.ref(columnName);
  return sql`(hashtext(${column}) = hashtext(${key}) and ${column} = ${key})`;
};

/** True if the row of `albums` has the `artist_key` and `title_key` of the row `alias`. */
export const isNamesakeOf = (alias: string): RawBuilder<boolean> => sql`
  ${hasNameKey('title_key', sql.ref(`${alias}.title_key`))}
  and ${hasNameKey('artist_key', sql.ref(`${alias}.artist_key`))}
`;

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
      select id, popularity from albums where ${isNamesakeOf('keys')} offset 0
    ) as namesake
  `;
