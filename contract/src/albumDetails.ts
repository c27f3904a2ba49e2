import { z } from 'zod';

import { albumSchema } from './albums';
import { ratingSchema } from './ratings';
import { histogramSchema } from './stars';

export const albumDetailsSchema = albumSchema.extend({
  trackCount: z.number().nullable(),
  ratingSum: z.number(),
  ratingCount: z.number(),
  histogram: histogramSchema,
  /** Null for a guest, or if the viewer has not rated the album. */
  viewerRating: ratingSchema.nullable(),
});
export type AlbumDetails = z.infer<typeof albumDetailsSchema>;
