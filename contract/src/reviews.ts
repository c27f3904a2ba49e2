import { z } from 'zod';

import { timestampSchema } from './dates';
import { uuidSchema } from './ids';
import { LIMITS } from './limits';
import { pageQuerySchema } from './pages';
import { userSchema } from './profiles';
import { createTextSchema } from './text';

/** A review as embedded in its log. */
export const reviewSchema = z.object({
  id: z.string(),
  body: z.string(),
  hasSpoilers: z.boolean(),
  likeCount: z.number(),
  visibility: z.enum(['public', 'hidden']),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Review = z.infer<typeof reviewSchema>;

/** A review as listed on its album. */
export const albumReviewSchema = reviewSchema.extend({
  author: userSchema,
  /** Null for an imported review that has no listen date. */
  logId: z.string().nullable(),
  /** The log's stars, or the author's rating if `logId` is null. */
  stars: z.number().nullable(),
  isLiked: z.boolean(),
});
export type AlbumReview = z.infer<typeof albumReviewSchema>;

export const albumReviewsQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['popular', 'recent']).default('popular'),
});
export type AlbumReviewsQuery = z.infer<typeof albumReviewsQuerySchema>;

const reviewBodySchema = createTextSchema(1, LIMITS.reviewMaxLength);

export const createReviewSchema = z.object({
  logId: uuidSchema,
  body: reviewBodySchema,
  hasSpoilers: z.boolean().default(false),
});
export type CreateReviewInput = z.infer<typeof createReviewSchema>;
export type ReviewContent = Omit<CreateReviewInput, 'logId'>;

export const updateReviewSchema = z
  .object({ body: reviewBodySchema, hasSpoilers: z.boolean() })
  .partial();
export type UpdateReviewInput = z.infer<typeof updateReviewSchema>;

export const likeStateSchema = z.object({
  isLiked: z.boolean(),
  likeCount: z.number(),
});
export type LikeState = z.infer<typeof likeStateSchema>;
