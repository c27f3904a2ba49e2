import { type RawBuilder, sql } from 'kysely';

import { selectFollowees } from '../visibility';

const FRIEND_MAX_COUNT = 1000;

/**
 * Selects an array of the viewer's most recently followed users. Discover and Common
 * friends read every rating or follow of each one, so their number is bounded.
 */
export const selectFriendIds = (
  viewerId: string,
): RawBuilder<string[]> => sql`array(
  select followee_id from ${selectFollowees(viewerId)} as followees
  order by followed_at desc limit ${sql.lit(FRIEND_MAX_COUNT)}
)`;
