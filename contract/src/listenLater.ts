import { z } from 'zod';

import { albumSchema } from './albums';
import { MIN_LISTEN_DATE, timestampSchema } from './dates';
import { createFieldError } from './errors';
import { LIMITS } from './limits';
import { createNullableTextSchema } from './text';

export const listenLaterItemSchema = z.object({
  album: albumSchema,
  note: z.string().nullable(),
  addedAt: timestampSchema,
});
export type ListenLaterItem = z.infer<typeof listenLaterItemSchema>;

export const listenLaterNoteSchema = z.object({
  note: createNullableTextSchema(LIMITS.listenLaterNoteMaxLength),
});

/** An absent `note` keeps the stored note; null or blank text clears it. */
export const saveListenLaterSchema = listenLaterNoteSchema
  .extend({
    /** Sent for an offline save or an undone removal, so that the item keeps its date. */
    addedAt: z.iso
      .datetime()
      .refine(
        timestamp => timestamp >= MIN_LISTEN_DATE,
        createFieldError('date_too_early'),
      )
      .transform(timestamp => new Date(timestamp).toISOString()),
  })
  .partial();
export type SaveListenLaterInput = z.infer<typeof saveListenLaterSchema>;
