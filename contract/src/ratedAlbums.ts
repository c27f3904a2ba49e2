import { z } from 'zod';

import { albumSchema } from './albums';
import { timestampSchema } from './dates';
import { genreSchema } from './genres';
import { pageQuerySchema } from './pages';
import { starsSchema } from './stars';

export const ratedAlbumSchema = z.object({
  album: albumSchema,
  stars: z.number(),
  givenAt: timestampSchema,
});
export type RatedAlbum = z.infer<typeof ratedAlbumSchema>;

export const RATING_SORTS = [
  'lastRated',
  'firstRated',
  'mostStars',
  'fewestStars',
  'newestRelease',
  'oldestRelease',
  'artist',
] as const;
export type RatingSort = (typeof RATING_SORTS)[number];

export const ratingsQuerySchema = pageQuerySchema.extend({
  sort: z.enum(RATING_SORTS).default('lastRated'),
  stars: z.coerce.number<number>().pipe(starsSchema).optional(),
  genre: genreSchema.optional(),
  /** The first year of a release decade, such as 1990. */
  decade: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(9990)
    .multipleOf(10)
    .optional(),
});
export type RatingsQuery = z.infer<typeof ratingsQuerySchema>;

const ratingGroupSchema = z.object({
  stars: z.number(),
  genre: genreSchema.nullable(),
  decade: z.number().nullable(),
  albumCount: z.number(),
});
export type RatingGroup = z.infer<typeof ratingGroupSchema>;

/** One group per combination of filter values, from which the totals of any filter follow. */
export const ratingsSummarySchema = z.object({
  groups: z.array(ratingGroupSchema),
  /** The stars that `groups` counts for each requested album, by which a client applies an unacknowledged write once. */
  starsByAlbumId: z.record(z.string(), z.number().nullable()).optional(),
});
export type RatingsSummary = z.infer<typeof ratingsSummarySchema>;
