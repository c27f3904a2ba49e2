import {
  AGREEMENT_MIN_ALBUM_COUNT,
  type Comparison,
} from '@fullspin/contract/compare';
import type { PageQuery } from '@fullspin/contract/pages';
import { type AliasedRawBuilder, sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorBigintSchema,
  decodeCursor,
} from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import { mapUserRow, USER_COLUMNS } from '../rows/userRow';
import { isContentVisible } from '../visibility';

const MAX_STAR_DIFFERENCE = 4;
const comparisonCursorSchema = z.tuple([z.int32(), cursorBigintSchema]);

interface SharedRatingRow {
  album_id: string;
  viewer_stars: number;
  user_stars: number;
  star_sum: number;
}

const selectSharedRatings = (
  viewerId: string,
  userId: string,
): AliasedRawBuilder<SharedRatingRow, 'shared'> =>
  // Grouping reads each user's ratings once. A join's plan would depend on who has rated more.
  sql<SharedRatingRow>`(
    select album_id, sum(stars)::int as star_sum,
      max(stars) filter (where user_id = ${viewerId}) as viewer_stars,
      max(stars) filter (where user_id = ${userId}) as user_stars
    from ratings
    where user_id in (${viewerId}, ${userId})
    group by album_id
    having bool_or(user_id = ${viewerId}) and bool_or(user_id = ${userId})
  )`.as('shared');

const calculateAgreement = (
  differenceSum: number,
  albumCount: number,
): number | null =>
  albumCount < AGREEMENT_MIN_ALBUM_COUNT
    ? null
    : Math.round(
        100 - (100 * differenceSum) / (MAX_STAR_DIFFERENCE * albumCount),
      );

/** Compares current ratings. The albums with the most stars from the two users come first. */
export const compareRatings = async (
  db: Database,
  viewerId: string,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Comparison> => {
  const sharedRatings = selectSharedRatings(viewerId, userId);
  const totals = db
    .selectFrom(sharedRatings)
    .select([
      sql<number>`count(*)::int`.as('album_count'),
      sql<number>`coalesce(sum(abs(viewer_stars - user_stars)), 0)::int`.as(
        'difference_sum',
      ),
    ]);
  const summary = await db
    .selectFrom(['profiles', totals.as('totals')])
    .select([...USER_COLUMNS, 'album_count', 'difference_sum'])
    .where('profiles.id', '=', userId)
    .where(isContentVisible(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));

  let pageQuery = db
    .selectFrom(sharedRatings)
    .selectAll()
    .orderBy('star_sum', 'desc')
    .orderBy('album_id', 'desc')
    .limit(limit + 1);
  const sortKey = decodeCursor(cursor, comparisonCursorSchema);
  if (sortKey) {
    pageQuery = pageQuery.where(
      sql<boolean>`(star_sum, album_id) < (${sql.join(sortKey)})`,
    );
  }
  const rows = await db
    .selectFrom(pageQuery.as('page'))
    .innerJoin('albums', 'albums.id', 'page.album_id')
    .select([...ALBUM_COLUMNS, 'viewer_stars', 'user_stars', 'star_sum'])
    .orderBy('star_sum', 'desc')
    .orderBy('page.album_id', 'desc')
    .execute();

  return {
    user: mapUserRow(summary),
    sharedAlbumCount: summary.album_count,
    agreement: calculateAgreement(summary.difference_sum, summary.album_count),
    ...buildPage(
      rows,
      limit,
      row => ({
        album: mapAlbumRow(row),
        viewerStars: row.viewer_stars,
        userStars: row.user_stars,
      }),
      row => [row.star_sum, row.album_id],
    ),
  };
};
