import { z } from 'zod';

import { albumSchema } from './albums';
import { timestampSchema } from './dates';

export const listenLaterItemSchema = z.object({
  album: albumSchema,
  note: z.string().nullable(),
  addedAt: timestampSchema,
});
export type ListenLaterItem = z.infer<typeof listenLaterItemSchema>;
