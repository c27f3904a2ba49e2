import { z } from 'zod';

export const GENRES = [
  'rock',
  'pop',
  'hip-hop',
  'soul',
  'electronic',
  'jazz',
  'metal',
  'punk',
  'indie',
  'folk',
  'country',
  'blues',
  'classical',
  'reggae',
  'latin',
  'world',
  'ambient',
  'experimental',
  'soundtrack',
] as const;

export const genreSchema = z.enum(GENRES);
export type Genre = z.infer<typeof genreSchema>;
