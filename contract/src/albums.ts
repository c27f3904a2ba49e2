import { z } from 'zod';

import { genreSchema } from './genres';

/** The catalogue facts of an album, as embedded in every other resource. */
export const albumSchema = z.object({
  id: z.string(),
  title: z.string(),
  artistId: z.string(),
  artistName: z.string(),
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`; null if unknown. */
  releaseDate: z.string().nullable(),
  genre: genreSchema.nullable(),
  /** Path of the list-size cover, relative to the API's base URL. */
  coverUrl: z.string().nullable(),
});
export type Album = z.infer<typeof albumSchema>;

export const getReleaseYear = (releaseDate: string | null): number | null =>
  releaseDate === null ? null : Number(releaseDate.slice(0, 4));

/** Returns the first year of the release decade, such as 1990. */
export const getReleaseDecade = (releaseDate: string | null): number | null => {
  const year = getReleaseYear(releaseDate);
  return year === null ? null : year - (year % 10);
};
