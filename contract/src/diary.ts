import { z } from 'zod';

import { LIMITS } from './limits';
import { pageQuerySchema } from './pages';
import { getQueryWords } from './searchText';
import { createTextSchema } from './text';

export const yearQuerySchema = z.object({
  year: z.coerce.number<number>().int().min(1900).max(9999).optional(),
});

export const diaryQuerySchema = pageQuerySchema.extend({
  ...yearQuerySchema.shape,
  /** Matched against the album's title, its artist and the log's review. */
  q: createTextSchema(0, LIMITS.searchMaxLength).optional(),
});
export type DiaryQuery = z.infer<typeof diaryQuerySchema>;

/**
 * Returns the substrings that a log's search text, prefixed with a space, must contain to match `query`.
 * A Latin word matches only at the start of a word. Other scripts may have no spaces, so they match anywhere.
 */
export const getDiarySearchTerms = (query: string): string[] =>
  getQueryWords(query).map(word => (/^[a-z\d]/.test(word) ? ` ${word}` : word));

/** The average is `starSum / starredCount`: logs without stars do not affect it. */
const listenTotalsSchema = z.object({
  listenCount: z.number(),
  starSum: z.number(),
  starredCount: z.number(),
});
export type ListenTotals = z.infer<typeof listenTotalsSchema>;

export const periodTotalsSchema = listenTotalsSchema.extend({
  albumCount: z.number(),
});
export type PeriodTotals = z.infer<typeof periodTotalsSchema>;

/** The fields of a log that the totals depend on. */
const countedLogSchema = z.object({
  id: z.string(),
  listenedOn: z.string(),
  stars: z.number().nullable(),
});
export type CountedLog = z.infer<typeof countedLogSchema>;

/** `years` and `months` are latest first, and omit periods without a log. */
export const diarySummarySchema = z.object({
  years: z.array(
    periodTotalsSchema.extend({
      year: z.number(),
      /** One entry per log, so that a client can keep album counts exact while it has unsent writes. */
      albumIds: z.array(z.string()),
    }),
  ),
  /** `month` is `YYYY-MM`. */
  months: z.array(listenTotalsSchema.extend({ month: z.string() })),
  /** The log created last, by which a client detects writes that the summary already counts. */
  latestLogId: z.string().nullable(),
  /** The logs that the totals count for each requested album, by which a client applies an unacknowledged write once. */
  logsByAlbumId: z.record(z.string(), z.array(countedLogSchema)).optional(),
});
export type DiarySummary = z.infer<typeof diarySummarySchema>;
