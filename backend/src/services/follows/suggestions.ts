import type { Page } from '@fullspin/contract/pages';
import type { SuggestedUser } from '@fullspin/contract/users';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../db/database';
import { getFavouriteGenres } from '../profiles/userProfile';
import {
  FOLLOW_LIST_USER_COLUMNS,
  mapFollowListUserRow,
} from '../rows/followListUserRow';
import { isUserIdVisible } from '../visibility';

export const SUGGESTION_COUNT = 20;
const RECENT_ACTIVITY_COUNT = 200;

/** True for a visible user other than the viewer, whom the viewer has neither followed nor requested. */
export const isSuggestible = (
  viewerId: string,
  userIdColumn: string,
): RawBuilder<boolean> => sql`(
  ${sql.ref(userIdColumn)} <> ${viewerId}
  and ${sql.ref(userIdColumn)} not in (select followee_id from follows where follower_id = ${viewerId})
  and ${isUserIdVisible(viewerId, userIdColumn)}
)`;

/** Lists active public users: first those who share a favourite genre, then by latest activity. */
export const listSuggestedUsers = async (
  db: Database,
  viewerId: string,
): Promise<Page<SuggestedUser>> => {
  const genres = await getFavouriteGenres(db, viewerId);
  const sharesGenre = sql<boolean>`favourite_genres && ${genres}`;
  const isEligible = sql<boolean>`(
    status = 'active' and not is_private and visibility = 'public'
    and ${isSuggestible(viewerId, 'profiles.id')}
  )`;
  // Each branch is bounded, so the sort below never covers every profile.
  const candidateIds = sql`array(
    (select actor_id from activities order by id desc limit ${sql.lit(RECENT_ACTIVITY_COUNT)})
    union all
    (select id from profiles where ${isEligible} and ${sharesGenre} limit ${sql.lit(SUGGESTION_COUNT)})
    union all
    (select id from profiles where ${isEligible} limit ${sql.lit(SUGGESTION_COUNT)})
  )`;
  const latestActivityId = sql`coalesce((
    select max(id) from activities where actor_id = profiles.id and followee_id is null
  ), 0)`;
  const rows = await db
    .selectFrom('profiles')
    .select([...FOLLOW_LIST_USER_COLUMNS, 'favourite_genres'])
    .where(sql<boolean>`id = any(${candidateIds})`)
    .where(isEligible)
    .orderBy(sharesGenre, 'desc')
    .orderBy(latestActivityId, 'desc')
    .orderBy('handle')
    .limit(SUGGESTION_COUNT)
    .execute();
  const items = rows.map(row => ({
    ...mapFollowListUserRow({ ...row, follow_state: 'none' }),
    sharedGenres: genres.filter(genre => row.favourite_genres.includes(genre)),
  }));
  return { items, nextCursor: null };
};
