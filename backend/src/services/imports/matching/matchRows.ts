import { getReleaseYear } from '@fullspin/contract/albums';
import { sql } from 'kysely';

import { groupBy } from '../../../core/collections';
import type { DatabaseTransaction } from '../../../db/database';
import {
  findOrCreateMemberAlbums,
  findSameAlbum,
} from '../../catalogue/memberAlbums';
import type { AcceptedRow, AlbumReference, MatchedRow } from '../types';
import { getReferenceKey } from './albumNames';
import { findCatalogueMatches } from './catalogueMatches';

type KeyedReference = AlbumReference & { key: string };

/** Returns an album id, or undefined, for each of `references`. */
type Matcher = (
  transaction: DatabaseTransaction,
  references: KeyedReference[],
  userId: string,
) => Promise<(string | undefined)[]>;

const findEarlierMatches: Matcher = async (transaction, references, userId) => {
  const { rows } = await sql<{ album_id: string | null }>`
    select (
      select album_id from import_matches where user_id = ${userId} and reference_key = key
    )
    from unnest(${references.map(({ key }) => key)}::text[]) with ordinality as keys (key, key_index)
    order by key_index
  `.execute(transaction);
  return rows.map(row => row.album_id ?? undefined);
};

/** An exported id counts only if the album still has that name and year, because it may be another server's. */
const findExportedAlbums: Matcher = async (transaction, references) => {
  const albumIds = references.flatMap(reference => reference.id ?? []);
  const albums = await transaction
    .selectFrom('albums')
    .select(['id', 'artist_name as artistName', 'title', 'release_date'])
    .where(sql<boolean>`id = any(${albumIds})`)
    .execute();
  const albumKeys = new Set(
    albums.map(album =>
      getReferenceKey({ ...album, year: getReleaseYear(album.release_date) }),
    ),
  );
  return references.map(({ key, id }) => (albumKeys.has(key) ? id : undefined));
};

/** The catalogue namesakes were already found uncertain, so only a member-added one can be reused. */
const findSameMemberAlbum: typeof findSameAlbum = (namesakes, year) => {
  const album = findSameAlbum(namesakes, year);
  return album?.is_member_added
    ? album
    : namesakes.find(
        namesake =>
          namesake.is_member_added &&
          getReleaseYear(namesake.release_date) === year,
      );
};

const addMemberAlbums: Matcher = async (transaction, references, userId) => {
  const albums = await findOrCreateMemberAlbums(
    transaction,
    userId,
    references,
    findSameMemberAlbum,
  );
  const albumIds = albums.map(album => album.id);
  await sql`
    insert into import_matches (user_id, reference_key, album_id)
    select ${userId}, * from unnest(${references.map(({ key }) => key)}::text[], ${albumIds}::bigint[])
  `.execute(transaction);
  return albumIds;
};

/** Each matcher gets the references that the previous ones left. The last one leaves none. */
const MATCHERS: Matcher[] = [
  findEarlierMatches,
  findExportedAlbums,
  findCatalogueMatches,
  addMemberAlbums,
];

/** Assigns an album to each row, adding a member-added album where no match is certain. */
export const matchRows = async (
  transaction: DatabaseTransaction,
  userId: string,
  rows: AcceptedRow[],
): Promise<MatchedRow[]> => {
  const references = rows.map(({ entry: { album } }) => ({
    ...album,
    key: getReferenceKey(album),
  }));
  const albumIdsByKey = new Map<string, string | undefined>();
  let unmatched = [...groupBy(references, ({ key }) => key).values()].map(
    group => group[0]!,
  );
  for (const findAlbumIds of MATCHERS) {
    if (unmatched.length > 0) {
      const albumIds = await findAlbumIds(transaction, unmatched, userId);
      unmatched.forEach(({ key }, index) =>
        albumIdsByKey.set(key, albumIds[index]),
      );
      unmatched = unmatched.filter(({ key }) => !albumIdsByKey.get(key));
    }
  }
  return rows.map((row, index) => ({
    ...row,
    albumId: albumIdsByKey.get(references[index]!.key)!,
  }));
};
