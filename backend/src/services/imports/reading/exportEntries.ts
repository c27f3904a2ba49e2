import { getReleaseYear } from '@fullspin/contract/albums';
import { addAlbumSchema } from '@fullspin/contract/catalogue';
import { listenDateSchema, MIN_LISTEN_DATE } from '@fullspin/contract/dates';
import { catalogueIdSchema, uuidSchema } from '@fullspin/contract/ids';
import { LIMITS } from '@fullspin/contract/limits';
import { reviewSchema } from '@fullspin/contract/reviews';
import { starsSchema } from '@fullspin/contract/stars';
import {
  createNullableTextSchema,
  createTextSchema,
} from '@fullspin/contract/text';
import { z } from 'zod';

import type { ExportRecord, HistoryEntry } from '../types';
import { clampToPresent } from './dates';
import { createExcerpt } from './excerpts';

const timestampSchema = z.iso
  .datetime()
  .refine(timestamp => timestamp >= MIN_LISTEN_DATE)
  .transform(clampToPresent);

const albumSchema = addAlbumSchema
  .omit({ year: true })
  .extend({
    id: catalogueIdSchema,
    releaseDate: z
      .string()
      .regex(/^[12]\d{3}/)
      .nullable(),
  })
  .transform(({ releaseDate, ...album }) => ({
    ...album,
    year: getReleaseYear(releaseDate),
  }));

const exportedReviewSchema = z.object({
  id: uuidSchema,
  body: createTextSchema(1, LIMITS.reviewMaxLength),
  hasSpoilers: z.boolean(),
  visibility: reviewSchema.shape.visibility,
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});

const givenStarsSchema = z.object({
  stars: starsSchema,
  givenAt: timestampSchema,
});

const ENTRY_SCHEMAS = {
  logs: z
    .object({
      album: albumSchema,
      id: uuidSchema,
      listenedOn: listenDateSchema,
      stars: starsSchema.nullable(),
      starsGivenAt: timestampSchema.nullable(),
      isRelisten: z.boolean(),
      review: exportedReviewSchema.nullable(),
      createdAt: timestampSchema,
    })
    .refine(log => (log.stars === null) === (log.starsGivenAt === null))
    .transform(({ album, ...log }) => ({ album, log })),
  undatedReviews: exportedReviewSchema
    .extend({ album: albumSchema })
    .transform(({ album, ...review }) => ({ album, undatedReviews: [review] })),
  ratings: givenStarsSchema
    .extend({
      album: albumSchema,
      sourceLogId: uuidSchema.nullable(),
      direct: givenStarsSchema.nullable(),
    })
    .transform(({ album, ...rating }) => ({ album, rating })),
  listenLater: z
    .object({
      album: albumSchema,
      note: createNullableTextSchema(LIMITS.listenLaterNoteMaxLength),
      addedAt: timestampSchema,
    })
    .transform(({ album, ...listenLaterItem }) => ({ album, listenLaterItem })),
} satisfies Record<string, z.ZodType<HistoryEntry>>;

type SectionName = keyof typeof ENTRY_SCHEMAS;

const labelSchema = z.object({
  album: z.object({ artistName: z.string(), title: z.string() }),
});

export const isRestoredSection = (name: unknown): name is SectionName =>
  typeof name === 'string' && Object.hasOwn(ENTRY_SCHEMAS, name);

export const parseExportRecord = (
  sectionName: SectionName,
  value: unknown,
): ExportRecord => {
  const album = labelSchema.safeParse(value).data?.album;
  return {
    type: 'export',
    artistName: createExcerpt(album?.artistName ?? ''),
    title: createExcerpt(album?.title ?? ''),
    entry: ENTRY_SCHEMAS[sectionName].safeParse(value).data ?? null,
  };
};
