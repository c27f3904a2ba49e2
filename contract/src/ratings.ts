import { z } from 'zod';

import { timestampSchema } from './dates';
import type { Log } from './logs';
import { starsSchema } from './stars';

const givenStarsSchema = z.object({
  stars: z.number(),
  givenAt: timestampSchema,
});
export type GivenStars = z.infer<typeof givenStarsSchema>;

/** One user's current rating of one album. */
export const ratingSchema = givenStarsSchema.extend({
  /** The log that supplied `stars`; null for a direct rating. */
  sourceLogId: z.string().nullable(),
  /** The latest direct rating, retained as a fallback while a log supplies `stars`. */
  direct: givenStarsSchema.nullable(),
});
export type Rating = z.infer<typeof ratingSchema>;

export const setRatingSchema = z.object({ stars: starsSchema });

export type LogStars = Pick<Log, 'id' | 'stars' | 'starsGivenAt'>;

// The functions below are the rating rules. The server applies them in its
// transactions, and the app applies them to writes that are still in its outbox.

export const applyDirectRating = (given: GivenStars): Rating => ({
  ...given,
  sourceLogId: null,
  direct: given,
});

/** Returns the rating after log `logId` is created with stars or has its stars changed. */
export const applyLogStars = (
  rating: Rating | null,
  logId: string,
  given: GivenStars,
): Rating => ({ ...given, sourceLogId: logId, direct: rating?.direct ?? null });

/** Returns the rating after log `logId` loses its stars. `otherLogs` excludes that log. */
export const applyLogStarsRemoval = (
  rating: Rating | null,
  logId: string,
  otherLogs: LogStars[],
): Rating | null => {
  if (rating?.sourceLogId !== logId) {
    return rating;
  }
  let fallback = rating.direct && applyDirectRating(rating.direct);
  for (const { id, stars, starsGivenAt: givenAt } of otherLogs) {
    if (stars && givenAt && (!fallback || givenAt > fallback.givenAt)) {
      fallback = applyLogStars(rating, id, { stars, givenAt });
    }
  }
  return fallback;
};

/** Returns the rating after log `logId` is deleted. Deleting the last log removes the rating. */
export const applyLogDeletion = (
  rating: Rating | null,
  logId: string,
  otherLogs: LogStars[],
): Rating | null =>
  otherLogs.length === 0
    ? null
    : applyLogStarsRemoval(rating, logId, otherLogs);
