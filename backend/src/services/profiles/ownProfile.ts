import type {
  CreateProfileInput,
  Profile,
  UpdateProfileInput,
} from '@fullspin/contract/profiles';
import type { Selectable } from 'kysely';

import { AppError, createValidationError } from '../../core/errors';
import type { Database } from '../../db/database';
import { isConstraintViolation } from '../../db/errors';
import type { Tables } from '../../db/tables';
import { buildProfileTokens } from '../search/userSearch';

const mapProfileRow = (row: Selectable<Tables['profiles']>): Profile => ({
  id: row.id,
  handle: row.handle,
  displayName: row.display_name,
  avatarKey: row.avatar_key,
  bio: row.bio,
  favouriteGenres: row.favourite_genres,
  pinnedAlbumIds: row.pinned_album_ids,
  isPrivate: row.is_private,
  role: row.role,
  status: row.status,
  createdAt: row.created_at,
});

const rethrowProfileError = (error: unknown): never => {
  if (isConstraintViolation(error, 'profiles_pkey')) {
    throw new AppError(
      'conflict',
      'The account already has a profile; use PATCH /profile',
    );
  }
  if (isConstraintViolation(error, 'profiles_handle_key')) {
    throw new AppError('handle_taken', 'handle is already taken', {
      fields: { handle: 'is already taken' },
    });
  }
  if (isConstraintViolation(error, 'profiles_avatar_fkey')) {
    throw createValidationError({
      avatarKey: 'must come from POST /media by this account',
    });
  }
  throw error;
};

const assertPinnedAlbumsExist = async (
  db: Database,
  albumIds: string[],
): Promise<void> => {
  const albums = await db
    .selectFrom('albums')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(albumIds))))
    .execute();
  if (albums.length < albumIds.length) {
    throw createValidationError({
      pinnedAlbumIds: 'must contain existing album ids',
    });
  }
};

export const findProfile = async (
  db: Database,
  userId: string,
): Promise<Profile | null> => {
  const row = await db
    .selectFrom('profiles')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirst();
  return row ? mapProfileRow(row) : null;
};

/** Creates the profile. A repeated request with the same handle returns the existing one. */
export const createProfile = async (
  db: Database,
  userId: string,
  input: CreateProfileInput,
): Promise<Profile> => {
  const existingProfile = await findProfile(db, userId);
  if (existingProfile?.handle === input.handle) {
    return existingProfile;
  }
  const row = await db
    .insertInto('profiles')
    .values({
      id: userId,
      handle: input.handle,
      display_name: input.displayName,
      handle_tokens: buildProfileTokens(input.handle),
      display_name_tokens: buildProfileTokens(input.displayName),
      favourite_genres: input.favouriteGenres,
      avatar_key: input.avatarKey,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowProfileError);
  return mapProfileRow(row);
};

/** Updates the given fields. Making the account public accepts its pending follow requests. */
export const updateProfile = (
  db: Database,
  userId: string,
  input: UpdateProfileInput,
): Promise<Profile> =>
  db.transaction().execute(async transaction => {
    if (input.pinnedAlbumIds) {
      await assertPinnedAlbumsExist(transaction, input.pinnedAlbumIds);
    }
    const row = await transaction
      .updateTable('profiles')
      .set({
        // Keeps the statement valid when `input` is empty.
        id: userId,
        handle: input.handle,
        display_name: input.displayName,
        handle_tokens: input.handle && buildProfileTokens(input.handle),
        display_name_tokens:
          input.displayName && buildProfileTokens(input.displayName),
        avatar_key: input.avatarKey,
        bio: input.bio,
        favourite_genres: input.favouriteGenres,
        pinned_album_ids: input.pinnedAlbumIds,
        is_private: input.isPrivate,
      })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(rethrowProfileError);
    if (input.isPrivate === false) {
      await transaction
        .updateTable('follows')
        .set({ state: 'active' })
        .where('followee_id', '=', userId)
        .where('state', '=', 'pending')
        .execute();
    }
    return mapProfileRow(row);
  });
