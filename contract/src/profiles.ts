import { z } from 'zod';

import { createUniqueArraySchema } from './arrays';
import { timestampSchema } from './dates';
import { createFieldError } from './errors';
import { genreSchema } from './genres';
import { catalogueIdSchema, uuidSchema } from './ids';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

const HANDLE_PATTERN = new RegExp(
  `^[a-z0-9_]{${LIMITS.handleMinLength},${LIMITS.handleMaxLength}}$`,
);

/** The public identity of a user, as embedded in every other resource. */
export const userSchema = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarKey: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

/** The signed-in user's own profile. */
export const profileSchema = userSchema.extend({
  bio: z.string(),
  favouriteGenres: z.array(genreSchema),
  pinnedAlbumIds: z.array(z.string()),
  isPrivate: z.boolean(),
  role: z.enum(['user', 'moderator']),
  status: z.enum(['active', 'suspended', 'deleting']),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const createProfileSchema = z.object({
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      handle => HANDLE_PATTERN.test(handle),
      createFieldError('invalid_handle'),
    ),
  displayName: createTextSchema(1, LIMITS.displayNameMaxLength),
  favouriteGenres: createUniqueArraySchema(
    genreSchema,
    1,
    LIMITS.favouriteGenreMaxCount,
  ),
  avatarKey: uuidSchema.nullable().optional(),
});
export type CreateProfileInput = z.infer<typeof createProfileSchema>;

export const updateProfileSchema = createProfileSchema
  .extend({
    bio: createTextSchema(0, LIMITS.bioMaxLength),
    pinnedAlbumIds: createUniqueArraySchema(
      catalogueIdSchema,
      0,
      LIMITS.pinnedAlbumMaxCount,
    ),
    isPrivate: z.boolean(),
  })
  .partial();
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;
