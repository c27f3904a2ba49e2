import { type RawBuilder, sql } from 'kysely';

import { createNotFoundError } from '../core/errors';
import type { Database } from '../db/database';
import type { Bindable } from '../db/precompiledQuery';

// Every read of a user's content filters with a predicate from this module.
// The query must join the owner as `profiles`.

/** Null for a guest. */
export type ViewerId = Bindable<string | null>;

/** True if either user has blocked the other. `userIdColumn` is a column reference. */
export const isBlocked = (
  viewerId: ViewerId,
  userIdColumn: string,
): RawBuilder<boolean> => sql`(
  ${sql.ref(userIdColumn)} in (
    select blocked_id from blocks where blocker_id = ${viewerId}
    union all
    select blocker_id from blocks where blocked_id = ${viewerId}
  )
)`;

/** True if the viewer may see the owner's avatar, names and counts. */
export const isProfileVisible = (viewerId: ViewerId): RawBuilder<boolean> =>
  sql`(profiles.status <> 'deleting' and not ${isBlocked(viewerId, 'profiles.id')})`;

/** Equivalent to `isProfileVisible`, for scans of many ids that do not join `profiles`. */
export const isUserIdVisible = (
  viewerId: ViewerId,
  userIdColumn: string,
): RawBuilder<boolean> => sql`(
  ${sql.ref(userIdColumn)} not in (select id from profiles where status = 'deleting')
  and not ${isBlocked(viewerId, userIdColumn)}
)`;

/** A subquery of the viewer's approved followees. Their content is visible. */
export const selectFollowees = (
  viewerId: Bindable<string>,
): RawBuilder<{ followee_id: string; followed_at: string }> => sql`(
  select followee_id, created_at as followed_at from follows
  where follower_id = ${viewerId} and state = 'active'
    and ${isUserIdVisible(viewerId, 'followee_id')}
)`;

/** True if the viewer may see the owner's logs, reviews, ratings, lists and follows. */
export const isContentVisible = (
  viewerId: ViewerId,
): RawBuilder<boolean> => sql`(
  ${isProfileVisible(viewerId)} and (
    not profiles.is_private
    or profiles.id is not distinct from ${viewerId}
    or exists (
      select from follows as approval
      where approval.follower_id = ${viewerId}
        and approval.followee_id = profiles.id
        and approval.state = 'active'
    )
  )
)`;

const AUTHOR_COLUMNS = {
  profiles: 'profiles.id',
  reviews: 'reviews.user_id',
  lists: 'lists.user_id',
  messages: 'messages.sender_id',
};

/** True unless a moderator hid the row of `table` and the viewer is not its author. */
export const isNotHidden = (
  viewerId: ViewerId,
  table: keyof typeof AUTHOR_COLUMNS,
): RawBuilder<boolean> => sql`(
  ${sql.ref(`${table}.visibility`)} = 'public'
  or ${sql.ref(AUTHOR_COLUMNS[table])} is not distinct from ${viewerId}
)`;

export const isReviewVisible = (viewerId: ViewerId): RawBuilder<boolean> =>
  sql`(${isNotHidden(viewerId, 'reviews')} and ${isContentVisible(viewerId)})`;

/** True unless the row of `lists` is someone else's draft or hidden list. It does not check the owner. */
export const isListStateVisible = (
  viewerId: ViewerId,
): RawBuilder<boolean> => sql`(
  (lists.state = 'published' or lists.user_id is not distinct from ${viewerId})
  and ${isNotHidden(viewerId, 'lists')}
)`;

export const isListVisible = (viewerId: ViewerId): RawBuilder<boolean> =>
  sql`(${isListStateVisible(viewerId)} and ${isContentVisible(viewerId)})`;

/**
 * True if Search, Artist and Discover may list the row of `albums`: it is a
 * catalogue album, or the viewer added, logged, rated or saved it.
 */
export const isAlbumListed = (viewerId: ViewerId): RawBuilder<boolean> => sql`(
  not albums.is_member_added or exists (
    select from album_additions where user_id = ${viewerId} and album_id = albums.id
    union all
    select from logs where user_id = ${viewerId} and album_id = albums.id
    union all
    select from ratings where user_id = ${viewerId} and album_id = albums.id
    union all
    select from listen_later_items where user_id = ${viewerId} and album_id = albums.id
  )
)`;

/** Throws `not_found` unless the viewer may see the content of `ownerId`. */
export const assertContentVisible = async (
  db: Database,
  viewerId: string | null,
  ownerId: string,
): Promise<void> => {
  await db
    .selectFrom('profiles')
    .select('id')
    .where('id', '=', ownerId)
    .where(isContentVisible(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));
};
