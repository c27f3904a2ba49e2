import type { AlbumResult, SearchQuery } from '@fullspin/contract/catalogue';
import type { Page } from '@fullspin/contract/pages';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Bindable } from '../../db/precompiledQuery';
import { getReleaseSortKey } from '../albums/releaseDates';
import { hasNameKey, selectNamesakeIds } from '../catalogue/namesakes';
import { ALBUM_COLUMNS, type AlbumRow, mapAlbumRow } from '../rows/albumRow';
import { isAlbumListed } from '../visibility';
import { selectArtistIdsByName } from './artistSearch';
import type { SearchTarget } from './bestMatches';
import { EXACT_MATCH_LIMIT } from './candidates';
import { searchRanked } from './rankedSearch';
import { createRowLoaders } from './rowLoaders';
import { type AlbumCandidate, scoreAlbum } from './scoring';
import { ALBUM_WEIGHT } from './searchRanks';

interface AlbumSearchRow extends AlbumRow, AlbumCandidate {
  viewer_stars: number | null;
}

/** Selects the most popular albums with `titleKey`, followed by others in the order of their index. */
const selectAlbumIdsByTitle = (
  titleKey: Bindable<string | null>,
): RawBuilder<unknown> => sql`
  (
    select id from albums where ${hasNameKey('title_key', titleKey)} and popularity > 0
    order by popularity desc, id
  )
  union all
  (
    select id from albums where ${hasNameKey('title_key', titleKey)} and popularity = 0
    order by hashtext(artist_key)
  )
  limit ${EXACT_MATCH_LIMIT}
`;

/** Selects the most popular albums of the artists with `nameKey`, followed by their earliest other albums. */
const selectAlbumIdsByArtistName = (
  nameKey: Bindable<string | null>,
): RawBuilder<unknown> => sql`
  with artist as (${selectArtistIdsByName(nameKey)})
  (
    select album.id from artist, lateral (
      select id, popularity from albums where artist_id = artist.id and popularity > 0
      order by popularity desc, id limit ${EXACT_MATCH_LIMIT}
    ) as album
    order by popularity desc, album.id
  )
  union all
  select album.id from artist, lateral (
    select id from albums where artist_id = artist.id and popularity = 0
    order by ${getReleaseSortKey('asc')}, id limit ${EXACT_MATCH_LIMIT}
  ) as album
  limit ${EXACT_MATCH_LIMIT}
`;

const ALBUM_LOADERS = createRowLoaders<AlbumSearchRow>({
  tableName: 'album_search',
  selectExactIds: values => sql`
    (${selectNamesakeIds(values)} order by popularity desc, id limit ${EXACT_MATCH_LIMIT})
    union all
    (${selectAlbumIdsByTitle(values.key)})
    union all
    (${selectAlbumIdsByArtistName(values.key)})
  `,
  selectRows: (candidates, viewerId) => sql`
    select * from (${candidates}) as candidates, lateral (
      select ${sql.raw(ALBUM_COLUMNS.join())}, artist_key, title_key, search_text,
        ${ALBUM_WEIGHT} as weight,
        (select stars from ratings where user_id = ${viewerId} and album_id = albums.id) as viewer_stars
      from albums left join album_totals on album_totals.album_id = albums.id
      where albums.id = candidates.id and ${isAlbumListed(viewerId)}
      limit 1
    ) as album
  `,
});

const ALBUM_TARGET: SearchTarget<AlbumSearchRow, AlbumResult> = {
  ...ALBUM_LOADERS,
  scoreRow: scoreAlbum,
  getSearchText: row => row.search_text,
  mapRow: row => ({ ...mapAlbumRow(row), viewerStars: row.viewer_stars }),
};

export const searchAlbums = (
  db: Database,
  viewerId: string | null,
  query: SearchQuery,
): Promise<Page<AlbumResult>> =>
  searchRanked(db, viewerId, ALBUM_TARGET, query);
