import { z } from 'zod';

import { createFieldError } from './errors';

export const MIN_LISTEN_DATE = '1900-01-01';
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

/** Returns the current date at UTC+14: the latest date that has begun in any time zone. */
export const getLatestCurrentDate = (): string =>
  new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);

/** Builds a schema for a `YYYY-MM-DD` date from `MIN_LISTEN_DATE` to `getMaxDate()`. */
export const createListenDateSchema = (getMaxDate: () => string): z.ZodString =>
  z
    .string()
    .refine(date => z.regexes.date.test(date), createFieldError('invalid_date'))
    .refine(date => date >= MIN_LISTEN_DATE, createFieldError('date_too_early'))
    .refine(date => date <= getMaxDate(), createFieldError('date_in_future'));

export const listenDateSchema = createListenDateSchema(getLatestCurrentDate);

/** A `YYYY-MM-DD` date in a response. */
export const dateSchema = z.string().meta({ format: 'date' });

/** An ISO 8601 UTC timestamp in a response. */
export const timestampSchema = z.string().meta({ format: 'date-time' });
