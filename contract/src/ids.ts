import { z } from 'zod';

import { LIMITS } from './limits';

/** The id of a user, log, review, list, thread or message. */
export const uuidSchema = z.guid().toLowerCase();

/** The id of an album or artist: a positive PostgreSQL bigint in decimal. */
export const catalogueIdSchema = z.string().regex(/^[1-9]\d{0,17}$/);

export const uuidParamsSchema = z.object({ id: uuidSchema });
export const userIdParamsSchema = z.object({ userId: uuidSchema });
export const catalogueIdParamsSchema = z.object({ id: catalogueIdSchema });
export const albumIdParamsSchema = z.object({ albumId: catalogueIdSchema });

/** `albumIds` is separated by commas. */
export const albumIdsQuerySchema = z.object({
  albumIds: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(catalogueIdSchema).max(LIMITS.pageMaxSize))
    .optional(),
});
