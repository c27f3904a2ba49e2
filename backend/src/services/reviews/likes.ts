import type { LikeState } from '@fullspin/contract/reviews';
import { type RawBuilder, sql } from 'kysely';

import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import type { AppContext } from '../context';
import { sendNotification } from '../notifications/sendNotification';
import { isReviewVisible, type ViewerId } from '../visibility';

/** True if the viewer likes the row of `reviews`. With EXISTS, the planner would load all of the viewer's likes. */
export const isLikedBy = (viewerId: ViewerId): RawBuilder<boolean> =>
  sql`coalesce(reviews.like_count > 0 and (
    select true from review_likes where review_id = reviews.id and user_id = ${viewerId}
  ), false)`;

/** Returns the change in the like count: 1, -1, or 0 if the like was already in that state. */
const writeLike = async (
  db: Database,
  userId: string,
  reviewId: string,
  isLiked: boolean,
): Promise<number> => {
  const like = { review_id: reviewId, user_id: userId };
  if (isLiked) {
    const result = await db
      .insertInto('review_likes')
      .values(like)
      .onConflict(conflict => conflict.doNothing())
      .executeTakeFirst();
    return Number(result.numInsertedOrUpdatedRows);
  }
  const result = await db
    .deleteFrom('review_likes')
    .where(eb => eb.and(like))
    .executeTakeFirst();
  return -Number(result.numDeletedRows);
};

export const setReviewLike = async (
  context: AppContext,
  userId: string,
  reviewId: string,
  isLiked: boolean,
): Promise<LikeState> => {
  const result = await context.db.transaction().execute(async transaction => {
    const review = await transaction
      .selectFrom('reviews')
      .innerJoin('profiles', 'profiles.id', 'reviews.user_id')
      .select(['reviews.user_id', 'reviews.album_id', 'reviews.like_count'])
      .where('reviews.id', '=', reviewId)
      .where(isReviewVisible(userId))
      .forNoKeyUpdate('reviews')
      .executeTakeFirstOrThrow(() => createNotFoundError('Review'));
    const likeCount =
      review.like_count +
      (await writeLike(transaction, userId, reviewId, isLiked));
    await transaction
      .updateTable('reviews')
      .set({ like_count: likeCount })
      .where('id', '=', reviewId)
      .execute();
    return { review, likeCount };
  });

  if (result.likeCount > result.review.like_count) {
    await sendNotification(context, {
      type: 'like',
      actorId: userId,
      recipientId: result.review.user_id,
      albumId: result.review.album_id,
    });
  }
  return { isLiked, likeCount: result.likeCount };
};
