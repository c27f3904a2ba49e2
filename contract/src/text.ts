import { z } from 'zod';

import { createFieldError } from './errors';

// With the `u` flag a surrogate pair is one code point, so only lone surrogates match.
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Returns the number of Unicode code points in `text`. */
export const countCharacters = (text: string): number =>
  Array.from(text).length;

/** Returns false if `text` contains NUL or a lone surrogate, which PostgreSQL cannot store. */
export const isStorableText = (text: string): boolean =>
  !text.includes('\0') && !LONE_SURROGATE.test(text);

/** Builds a schema for trimmed text of `minLength` to `maxLength` code points. */
export const createTextSchema = (
  minLength: number,
  maxLength: number,
): z.ZodString =>
  z
    .string()
    .trim()
    .refine(isStorableText, createFieldError('invalid_characters'))
    .refine(
      text => countCharacters(text) >= minLength,
      minLength === 1
        ? createFieldError('required')
        : createFieldError('too_short', minLength),
    )
    .refine(
      text => countCharacters(text) <= maxLength,
      createFieldError('too_long', maxLength),
    );

/** Builds a schema for text that may be absent: blank input parses to null. */
export const createNullableTextSchema = (
  maxLength: number,
): z.ZodType<string | null, string | null> =>
  createTextSchema(0, maxLength)
    .nullable()
    .transform(text => text || null);
