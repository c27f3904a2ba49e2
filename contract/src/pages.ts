import { z } from 'zod';

import { LIMITS } from './limits';

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageMaxSize)
    .default(LIMITS.pageDefaultSize),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const createPageSchema = <Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
