import { z } from 'zod';

import { albumSchema } from './albums';
import { genreSchema } from './genres';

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
