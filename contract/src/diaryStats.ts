import { z } from 'zod';

import { albumSchema } from './albums';
import { periodTotalsSchema } from './diary';
import { genreSchema } from './genres';
import { histogramSchema } from './stars';

/**
 * For a year, albums and stars are those of the year's logs, and groups rank by `listenCount`.
 * For all time, albums are those logged or rated, stars are current ratings, and groups rank by `albumCount`.
 */
export const diaryStatsSchema = z.object({
  totals: periodTotalsSchema,
  firstListenCount: z.number(),
  relistenCount: z.number(),
  /** Listens in January to December, at indexes 0 to 11. */
  listensByMonth: z.array(z.number()),
  /** Earliest first. Years without a log are omitted. */
  listensByYear: z.array(
    z.object({ year: z.number(), listenCount: z.number() }),
  ),
  histogram: histogramSchema,
  topArtists: z.array(
    periodTotalsSchema.extend({ artistId: z.string(), name: z.string() }),
  ),
  topGenres: z.array(periodTotalsSchema.extend({ genre: genreSchema })),
  /** Release decades, earliest first. */
  decades: z.array(periodTotalsSchema.extend({ decade: z.number() })),
  /** Ordered by stars, then by listens, then by the most recently rated. */
  highestRated: z.array(z.object({ album: albumSchema, stars: z.number() })),
});
export type DiaryStats = z.infer<typeof diaryStatsSchema>;
