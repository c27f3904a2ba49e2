import type { ArtistResult, SearchQuery } from '@fullspin/contract/catalogue';
import type { Page } from '@fullspin/contract/pages';
import { buildSearchText } from '@fullspin/contract/searchText';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import type { Bindable } from '../../db/precompiledQuery';
import { getReleaseSortKey } from '../albums/releaseDates';
import { ALBUM_COLUMNS, type AlbumRow, mapAlbumRow } from '../rows/albumRow';
import { isAlbumListed } from '../visibility';
import type { SearchTarget } from './bestMatches';
import { EXACT_MATCH_LIMIT } from './candidates';
import { searchRanked } from './rankedSearch';
import { createRowLoaders } from './rowLoaders';
import { type Candidate, scoreNames } from './scoring';

interface ArtistSearchRow extends AlbumRow, Candidate {
  name: string;
  name_key: string;
}

/** Selects the `id` of every artist whose name or alias has `nameKey`. */
export const selectArtistIdsByName = (
  nameKey: Bindable<string | null>,
): RawBuilder<unknown> => sql`
  select id from artists where name_key = ${nameKey}
  union all
  select artist_id from artist_aliases where name_key = ${nameKey}
`;

/** Selects one album of the artist `candidates.id`. */
const selectFirstAlbum = (
  condition: RawBuilder<unknown>,
  sortKey: RawBuilder<unknown>,
): RawBuilder<unknown> => sql`(
  select ${sql.raw(ALBUM_COLUMNS.join())} from albums where artist_id = candidates.id and ${condition}
  order by ${sortKey}, albums.id limit 1
)`;

const ARTIST_LOADERS = createRowLoaders<ArtistSearchRow>({
  tableName: 'artist_search',
  selectExactIds: ({ key }) => sql`
    select id from (${selectArtistIdsByName(key)}) as namesakes
    order by (select weight from artist_search where id = namesakes.id) desc, id limit ${EXACT_MATCH_LIMIT}
  `,
  // An artist is listed only if one of their albums is. An album with popularity is in the catalogue, and so is listed.
  selectRows: (candidates, viewerId) => sql`
    select * from (${candidates}) as candidates, lateral (
      select name, name_key, weight from artists join artist_search using (id)
      where artists.id = candidates.id limit 1
    ) as artist, lateral (
      ${selectFirstAlbum(sql`popularity > 0`, sql`popularity desc`)}
      union all
      ${selectFirstAlbum(isAlbumListed(viewerId), getReleaseSortKey('asc'))}
      limit 1
    ) as top_album
  `,
});

const ARTIST_TARGET: SearchTarget<ArtistSearchRow, ArtistResult> = {
  ...ARTIST_LOADERS,
  scoreRow: (query, row) =>
    scoreNames(query, row, [row.name_key], buildSearchText(row.name)),
  getSearchText: row => buildSearchText(row.name),
  mapRow: row => ({ id: row.id, name: row.name, topAlbum: mapAlbumRow(row) }),
};

export const searchArtists = (
  db: Database,
  viewerId: string | null,
  query: SearchQuery,
): Promise<Page<ArtistResult>> =>
  searchRanked(db, viewerId, ARTIST_TARGET, query);
