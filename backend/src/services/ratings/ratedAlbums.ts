import type { Page } from '@fullspin/contract/pages';
import type {
  RatedAlbum,
  RatingSort,
  RatingsQuery,
  RatingsSummary,
} from '@fullspin/contract/ratedAlbums';
import { starsSchema } from '@fullspin/contract/stars';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  cursorTextSchema,
  cursorTimestampSchema,
  type CursorValues,
  decodeCursor,
} from '../../core/cursors';
import type { Database } from '../../db/database';
import { runSnapshotTransaction } from '../../db/snapshotTransaction';
import { getReleaseSortKey, RELEASE_DECADE } from '../albums/releaseDates';
import { ALBUM_COLUMNS, type AlbumRow, mapAlbumRow } from '../rows/albumRow';

type Direction = 'asc' | 'desc';

interface RatedAlbumRow extends AlbumRow {
  stars: number;
  given_at: string;
  artist_key: string;
  release_key: string;
}

/** A keyset order. All columns share one direction, so that one row comparison applies the cursor. */
interface Ordering {
  direction: Direction;
  columns: RawBuilder<unknown>[];
  cursorSchema: z.ZodType<CursorValues>;
  getSortKey(row: RatedAlbumRow): CursorValues;
}

const orderByDate = (direction: Direction): Ordering => ({
  direction,
  columns: [sql`ratings.given_at`, sql`ratings.album_id`],
  cursorSchema: z.tuple([cursorTimestampSchema, cursorBigintSchema]),
  getSortKey: row => [row.given_at, row.album_id],
});

const orderByStars = (direction: Direction): Ordering => ({
  direction,
  columns: [sql`ratings.stars`, sql`ratings.given_at`, sql`ratings.album_id`],
  cursorSchema: z.tuple([
    starsSchema,
    cursorTimestampSchema,
    cursorBigintSchema,
  ]),
  getSortKey: row => [row.stars, row.given_at, row.album_id],
});

const orderByRelease = (direction: Direction): Ordering => ({
  direction,
  columns: [getReleaseSortKey(direction), sql`ratings.album_id`],
  cursorSchema: z.tuple([cursorTextSchema, cursorBigintSchema]),
  getSortKey: row => [row.release_key, row.album_id],
});

const ORDERINGS: Record<RatingSort, Ordering> = {
  lastRated: orderByDate('desc'),
  firstRated: orderByDate('asc'),
  mostStars: orderByStars('desc'),
  fewestStars: orderByStars('asc'),
  newestRelease: orderByRelease('desc'),
  oldestRelease: orderByRelease('asc'),
  artist: {
    direction: 'asc',
    columns: [
      sql`albums.artist_key`,
      getReleaseSortKey('asc'),
      sql`ratings.album_id`,
    ],
    cursorSchema: z.tuple([
      cursorTextSchema,
      cursorTextSchema,
      cursorBigintSchema,
    ]),
    getSortKey: row => [row.artist_key, row.release_key, row.album_id],
  },
};

export const listRatedAlbums = async (
  db: Database,
  userId: string,
  { sort, stars, genre, decade, cursor, limit }: RatingsQuery,
): Promise<Page<RatedAlbum>> => {
  const { direction, columns, cursorSchema, getSortKey } = ORDERINGS[sort];
  let query = db
    .selectFrom('ratings')
    .innerJoin('albums', 'albums.id', 'ratings.album_id')
    .select([
      ...ALBUM_COLUMNS,
      'ratings.stars',
      'ratings.given_at',
      'albums.artist_key',
      getReleaseSortKey(direction).as('release_key'),
    ])
    .where('ratings.user_id', '=', userId)
    .limit(limit + 1);
  for (const column of columns) {
    query = query.orderBy(column, direction);
  }
  if (stars !== undefined) {
    query = query.where('ratings.stars', '=', stars);
  }
  if (genre !== undefined) {
    query = query.where('albums.genre', '=', genre);
  }
  if (decade !== undefined) {
    query = query.where(RELEASE_DECADE, '=', decade);
  }
  const sortKey = decodeCursor(cursor, cursorSchema);
  if (sortKey) {
    query = query.where(
      sql`(${sql.join(columns)})`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(sortKey)})`,
    );
  }
  return buildPage(
    await query.execute(),
    limit,
    row => ({
      album: mapAlbumRow(row),
      stars: row.stars,
      givenAt: row.given_at,
    }),
    getSortKey,
  );
};

const listRatingGroups = (
  db: Database,
  userId: string,
): Promise<RatingsSummary['groups']> =>
  db
    .selectFrom('ratings')
    .innerJoin('albums', 'albums.id', 'ratings.album_id')
    .select([
      'ratings.stars',
      'albums.genre',
      RELEASE_DECADE.as('decade'),
      sql<number>`count(*)::int`.as('albumCount'),
    ])
    .where('ratings.user_id', '=', userId)
    .groupBy(['ratings.stars', 'decade', 'albums.genre'])
    .execute();

const loadStarsByAlbumId = async (
  db: Database,
  userId: string,
  albumIds: string[],
): Promise<RatingsSummary['starsByAlbumId']> => {
  const { rows } = await sql<{ id: string; stars: number | null }>`
    select id, stars from unnest(${albumIds}::bigint[]) as id
    left join ratings on user_id = ${userId} and album_id = id
  `.execute(db);
  return Object.fromEntries(rows.map(({ id, stars }) => [id, stars]));
};

/** With `albumIds`, also returns the stars that the groups count for those albums. */
export const getRatingsSummary = async (
  db: Database,
  userId: string,
  albumIds: string[] | undefined,
): Promise<RatingsSummary> =>
  albumIds
    ? runSnapshotTransaction(db, async snapshot => ({
        groups: await listRatingGroups(snapshot, userId),
        starsByAlbumId: await loadStarsByAlbumId(snapshot, userId, albumIds),
      }))
    : { groups: await listRatingGroups(db, userId) };
