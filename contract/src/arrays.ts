import { z } from 'zod';

import { createFieldError } from './errors';

/** Builds a schema for an array of `minCount` to `maxCount` distinct items. */
export const createUniqueArraySchema = <Item extends z.ZodType>(
  itemSchema: Item,
  minCount: number,
  maxCount: number,
): z.ZodArray<Item> =>
  z
    .array(itemSchema)
    .refine(
      items => items.length >= minCount,
      createFieldError('too_few', minCount),
    )
    .refine(
      items => items.length <= maxCount,
      createFieldError('too_many', maxCount),
    )
    .refine(
      items => new Set(items).size === items.length,
      createFieldError('duplicate_items'),
    );
