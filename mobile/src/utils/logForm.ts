import type { Album } from '@fullspin/contract/albums';
import { createListenDateSchema } from '@fullspin/contract/dates';
import { LIMITS } from '@fullspin/contract/limits';
import type { Log } from '@fullspin/contract/logs';
import type { Review } from '@fullspin/contract/reviews';
import { starsSchema } from '@fullspin/contract/stars';
import { createTextSchema } from '@fullspin/contract/text';
import { z } from 'zod';

import { getToday } from './dates';

export const logFormSchema = z.object({
  listenedOn: createListenDateSchema(getToday),
  stars: starsSchema.nullable(),
  isRelisten: z.boolean(),
  body: createTextSchema(0, LIMITS.reviewMaxLength),
  hasSpoilers: z.boolean(),
});
export type LogFormValues = z.infer<typeof logFormSchema>;

/** What the Log sheet writes. `review` edits a review without its log, as an imported one may have none. */
export type LogSubject =
  | { type: 'newLog'; album: Album; rejectedLogId?: string }
  | { type: 'log'; album: Album; log: Log }
  | { type: 'review'; album: Album; review: Review };

export const toLogFormValues = ({
  listenedOn,
  stars,
  isRelisten,
  review,
}: Log): LogFormValues => ({
  listenedOn,
  stars,
  isRelisten,
  body: review?.body ?? '',
  hasSpoilers: review?.hasSpoilers ?? false,
});

/** Returns the fields of `values` that differ from `baseValues`. */
export const getChangedValues = (
  baseValues: LogFormValues,
  values: LogFormValues,
): Partial<LogFormValues> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== baseValues[name as keyof LogFormValues],
    ),
  );
