import { z } from 'zod';

import { albumSchema } from './albums';
import { createPageSchema } from './pages';
import { userSchema } from './profiles';

export const AGREEMENT_MIN_ALBUM_COUNT = 3;

const comparedAlbumSchema = z.object({
  album: albumSchema,
  viewerStars: z.number(),
  userStars: z.number(),
});

/** A page of the albums that both the viewer and `user` have rated. The totals cover all pages. */
export const comparisonSchema = createPageSchema(comparedAlbumSchema).extend({
  user: userSchema,
  sharedAlbumCount: z.number(),
  /** A whole percentage; null below `AGREEMENT_MIN_ALBUM_COUNT` shared albums. */
  agreement: z.number().nullable(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

/** A followee's rating of one album. */
export const followedRatingSchema = z.object({
  user: userSchema,
  stars: z.number(),
});
export type FollowedRating = z.infer<typeof followedRatingSchema>;
