import { getReleaseYear } from '@fullspin/contract/albums';
import { sql } from 'kysely';

import { groupBy } from '../../../core/collections';
import type { Database } from '../../../db/database';
import { hasNameKey } from '../../catalogue/namesakes';
import type { AlbumReference } from '../types';
import {
  getArtistKeys,
  getTitleKeys,
  SUFFIXED_TITLE_PATTERN,
} from './albumNames';
import { selectCertainMatch } from './matchRules';

interface Lookup {
  reference_index: number;
  artist_key: string;
  title_key: string;
}

interface CandidateRow {
  reference_index: number;
  id: string;
  title: string;
  release_date: string | null;
}

/** Selects the catalogue albums by each artist, or by an artist with that alias, that have the title, with or without a suffix. */
const selectCandidates = async (
  db: Database,
  lookups: Lookup[],
): Promise<CandidateRow[]> => {
  // `offset 0` keeps the subquery from being flattened, so that each key is looked up by index.
  const { rows } = await sql<CandidateRow>`
    select distinct lookup.reference_index, candidate.*
    from json_to_recordset(${JSON.stringify(lookups)}) as lookup (
      reference_index int, artist_key text collate "C", title_key text collate "C"
    ),
    lateral (
      select lookup.artist_key as name_key, null::bigint as id
      union all
      select (select name_key from artists where id = alias.artist_id), alias.artist_id
      from artist_aliases as alias where alias.name_key = lookup.artist_key
    ) as artist,
    lateral (
      select id, title, release_date from (
        select * from albums
        where ${hasNameKey('title_key', sql.ref('lookup.title_key'))}
          and ${hasNameKey('artist_key', sql.ref('artist.name_key'))}
        union all
        select * from albums
        where title ~ ${sql.lit(SUFFIXED_TITLE_PATTERN)} and artist_key = artist.name_key
          and title_key between lookup.title_key and lookup.title_key || chr(1114111)
      ) as album
      where (artist.id is null or artist_id = artist.id) and not is_member_added
      offset 0
    ) as candidate
  `.execute(db);
  return rows;
};

/** Returns, for each reference, the id of the catalogue album that it certainly denotes. */
export const findCatalogueMatches = async (
  db: Database,
  references: AlbumReference[],
): Promise<(string | undefined)[]> => {
  const subjects = references.map(reference => ({
    artistKeys: getArtistKeys(reference),
    titleKeys: getTitleKeys(reference.title),
    year: reference.year ?? null,
    requiresExactYear: reference.requiresExactYear,
  }));
  const lookups = subjects.flatMap(({ artistKeys, titleKeys }, index) =>
    artistKeys.flatMap(artistKey =>
      titleKeys.nicknameKeys.map(titleKey => ({
        reference_index: index,
        artist_key: artistKey,
        title_key: titleKey,
      })),
    ),
  );
  const rowsByIndex = groupBy(
    await selectCandidates(db, lookups),
    row => row.reference_index,
  );
  return subjects.map((subject, index) =>
    selectCertainMatch(
      subject,
      (rowsByIndex.get(index) ?? []).map(row => ({
        id: row.id,
        titleKeys: getTitleKeys(row.title),
        year: getReleaseYear(row.release_date),
      })),
    ),
  );
};
