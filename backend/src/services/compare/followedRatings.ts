import type { FollowedRating } from '@fullspin/contract/compare';
import type { Page, PageQuery } from '@fullspin/contract/pages';

import { buildPage } from '../../core/cursors';
import type { Database } from '../../db/database';
import { isAfterUserCursor } from '../follows/userCursor';
import { mapUserRow, USER_COLUMNS } from '../rows/userRow';
import { selectFollowees } from '../visibility';

/** Pages the ratings that the viewer's followees gave `albumId`, latest first. */
export const listFollowedRatings = async (
  db: Database,
  viewerId: string,
  albumId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<FollowedRating>> => {
  const pageQuery = db
    .selectFrom(selectFollowees(viewerId).as('followees'))
    .innerJoin('ratings', 'ratings.user_id', 'followees.followee_id')
    .select(['user_id', 'stars', 'given_at'])
    .where('album_id', '=', albumId)
    .where(isAfterUserCursor(cursor, 'given_at', 'user_id'))
    .orderBy('given_at', 'desc')
    .orderBy('user_id', 'desc')
    .limit(limit + 1);
  const rows = await db
    .selectFrom(pageQuery.as('page'))
    .innerJoin('profiles', 'profiles.id', 'page.user_id')
    .select([...USER_COLUMNS, 'stars', 'given_at'])
    .orderBy('given_at', 'desc')
    .orderBy('page.user_id', 'desc')
    .execute();
  return buildPage(
    rows,
    limit,
    row => ({ user: mapUserRow(row), stars: row.stars }),
    row => [row.given_at, row.user_id],
  );
};
