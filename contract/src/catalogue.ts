import { z } from 'zod';

import { albumSchema } from './albums';
import { createFieldError } from './errors';
import { genreSchema } from './genres';
import { LIMITS } from './limits';
import { pageQuerySchema } from './pages';
import { createTextSchema } from './text';

export const SEARCH_TYPES = ['album', 'artist', 'user'] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];

/** The response is a page of `AlbumResult`, `ArtistResult` or `User`, according to `type`. */
export const searchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(LIMITS.searchMinLength, LIMITS.searchMaxLength),
  type: z.enum(SEARCH_TYPES).default('album'),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const albumResultSchema = albumSchema.extend({
  /** Null for a guest, or if the viewer has not rated the album. */
  viewerStars: z.number().nullable(),
});
export type AlbumResult = z.infer<typeof albumResultSchema>;

export const artistResultSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The artist's most popular album, which tells namesakes apart. */
  topAlbum: albumSchema,
});
export type ArtistResult = z.infer<typeof artistResultSchema>;

const MIN_RELEASE_YEAR = 1880;

/** Next year is valid, because albums are announced before their release. */
export const isValidReleaseYear = (year: number): boolean =>
  Number.isInteger(year) &&
  year >= MIN_RELEASE_YEAR &&
  year <= new Date().getUTCFullYear() + 1;

/** The body of `POST /catalogue/albums`. The response is the new or existing `Album`. */
export const addAlbumSchema = z.object({
  artistName: createTextSchema(1, LIMITS.catalogueNameMaxLength),
  title: createTextSchema(1, LIMITS.catalogueNameMaxLength),
  year: z
    .number()
    .refine(isValidReleaseYear, createFieldError('invalid_year'))
    .nullish(),
  genre: genreSchema.nullish(),
});
export type AddAlbumInput = z.infer<typeof addAlbumSchema>;
