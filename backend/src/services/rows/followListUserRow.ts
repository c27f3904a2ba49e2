import type { FollowListUser, FollowState } from '@fullspin/contract/follows';
import { type AliasedRawBuilder, sql } from 'kysely';

import { mapUserRow, USER_COLUMNS, type UserRow } from './userRow';

export const FOLLOW_LIST_USER_COLUMNS = [
  ...USER_COLUMNS,
  'profiles.is_private',
] as const;

/** Selects the state of the viewer's follow of the row of `profiles`. */
export const selectFollowState = (
  viewerId: string | null,
): AliasedRawBuilder<FollowState, 'follow_state'> =>
  sql<FollowState>`coalesce((
    select state from follows where follower_id = ${viewerId} and followee_id = profiles.id
  ), 'none')`.as('follow_state');

export interface FollowListUserRow extends UserRow {
  is_private: boolean;
  follow_state: FollowState;
}

export const mapFollowListUserRow = (
  row: FollowListUserRow,
): FollowListUser => ({
  ...mapUserRow(row),
  isPrivate: row.is_private,
  followState: row.follow_state,
});
