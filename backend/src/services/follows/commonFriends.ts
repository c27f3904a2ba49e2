import type { CommonFriend } from '@fullspin/contract/follows';
import type { Page } from '@fullspin/contract/pages';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import {
  FOLLOW_LIST_USER_COLUMNS,
  mapFollowListUserRow,
} from '../rows/followListUserRow';
import { selectFriendIds } from './friendIds';
import { isSuggestible, SUGGESTION_COUNT } from './suggestions';

const MIN_COMMON_FRIEND_COUNT = 2;

/** Lists users whom at least two of the viewer's followees follow, highest count first. */
export const listCommonFriends = async (
  db: Database,
  viewerId: string,
): Promise<Page<CommonFriend>> => {
  const candidates = sql<{ id: string; common_friend_count: number }>`(
    select followee_id as id, count(*)::int as common_friend_count
    from follows
    where follower_id = any(${selectFriendIds(viewerId)}) and state = 'active'
    group by followee_id
    having count(*) >= ${sql.lit(MIN_COMMON_FRIEND_COUNT)} and ${isSuggestible(viewerId, 'followee_id')}
    order by common_friend_count desc, id
    limit ${sql.lit(SUGGESTION_COUNT)}
  )`;
  const rows = await db
    .selectFrom(candidates.as('candidates'))
    .innerJoin('profiles', 'profiles.id', 'candidates.id')
    .select([...FOLLOW_LIST_USER_COLUMNS, 'common_friend_count'])
    .orderBy('common_friend_count', 'desc')
    .orderBy('handle')
    .execute();
  const items = rows.map(row => ({
    ...mapFollowListUserRow({ ...row, follow_state: 'none' }),
    commonFriendCount: row.common_friend_count,
  }));
  return { items, nextCursor: null };
};
