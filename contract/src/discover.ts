import { z } from 'zod';

import { albumSchema } from './albums';
import { genreSchema } from './genres';
import { pageQuerySchema } from './pages';

export const RECOMMENDATION_MAX_COUNT = 30;

/** By default, one page holds every recommendation. */
export const discoverQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.default(RECOMMENDATION_MAX_COUNT),
});

export const recommendationSchema = z.object({
  album: albumSchema,
  reason: z.object({
    /** The viewer's favourite genre that the album belongs to. */
    genre: genreSchema,
    /** How many of the viewer's followees rated the album 4 or more. */
    friendRatingCount: z.number(),
  }),
});
export type Recommendation = z.infer<typeof recommendationSchema>;
