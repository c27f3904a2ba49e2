import type { User } from '@fullspin/contract/profiles';

export const USER_COLUMNS = [
  'profiles.id as user_id',
  'profiles.handle',
  'profiles.display_name',
  'profiles.avatar_key',
  'profiles.visibility as profile_visibility',
] as const;

export interface UserRow {
  user_id: string;
  handle: string;
  display_name: string;
  avatar_key: string | null;
  profile_visibility: 'public' | 'hidden';
}

export const mapUserRow = (row: UserRow): User => ({
  id: row.user_id,
  handle: row.handle,
  displayName: row.display_name,
  avatarKey: row.profile_visibility === 'hidden' ? null : row.avatar_key,
});
