import { uuidSchema } from '@fullspin/contract/ids';
import type { Page } from '@fullspin/contract/pages';
import type {
  AlbumReview,
  AlbumReviewsQuery,
} from '@fullspin/contract/reviews';
import { sql } from 'kysely';
import { z } from 'zod';

import {
  buildPage,
  cursorTimestampSchema,
  decodeCursor,
} from '../../core/cursors';
import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import {
  mapReviewRow,
  REVIEW_COLUMNS,
  type ReviewRow,
} from '../rows/reviewRow';
import { mapUserRow, USER_COLUMNS } from '../rows/userRow';
import { isReviewVisible } from '../visibility';
import { isLikedBy } from './likes';

const SORT_ORDERS = {
  popular: {
    columns: ['reviews.like_count', 'reviews.created_at', 'reviews.id'],
    cursorSchema: z.tuple([z.int32(), cursorTimestampSchema, uuidSchema]),
    getSortKey: (row: ReviewRow) => [
      row.like_count,
      row.review_created_at,
      row.review_id,
    ],
  },
  recent: {
    columns: ['reviews.created_at', 'reviews.id'],
    cursorSchema: z.tuple([cursorTimestampSchema, uuidSchema]),
    getSortKey: (row: ReviewRow) => [row.review_created_at, row.review_id],
  },
} as const;

const reviewStars = sql<number | null>`case
  when reviews.log_id is null then (
    select stars from ratings where user_id = reviews.user_id and album_id = reviews.album_id
  )
  else (select stars from logs where id = reviews.log_id)
end`;

export const listAlbumReviews = async (
  db: Database,
  viewerId: string | null,
  albumId: string,
  { sort, cursor, limit }: AlbumReviewsQuery,
): Promise<Page<AlbumReview>> => {
  const { columns, cursorSchema, getSortKey } = SORT_ORDERS[sort];
  let query = db
    .selectFrom('reviews')
    .innerJoin('profiles', 'profiles.id', 'reviews.user_id')
    .select([
      ...REVIEW_COLUMNS,
      ...USER_COLUMNS,
      'reviews.log_id',
      reviewStars.as('stars'),
      isLikedBy(viewerId).as('is_liked'),
    ])
    .where('reviews.album_id', '=', albumId)
    .where(isReviewVisible(viewerId))
    .limit(limit + 1);
  for (const column of columns) {
    query = query.orderBy(column, 'desc');
  }
  const sortKey = decodeCursor(cursor, cursorSchema);
  if (sortKey) {
    query = query.where(
      sql<boolean>`(${sql.join(columns.map(sql.ref))}) < (${sql.join(sortKey)})`,
    );
  }
  const rows = await query.execute();
  if (rows.length === 0) {
    await db
      .selectFrom('albums')
      .select('id')
      .where('id', '=', albumId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Album'));
  }
  return buildPage(
    rows,
    limit,
    row => ({
      ...mapReviewRow(row),
      author: mapUserRow(row),
      logId: row.log_id,
      stars: row.stars,
      isLiked: row.is_liked,
    }),
    getSortKey,
  );
};
