import type {
  FollowDirection,
  FollowListUser,
} from '@fullspin/contract/follows';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { type RawBuilder, sql } from 'kysely';

import { buildPage } from '../../core/cursors';
import type { Database } from '../../db/database';
import {
  FOLLOW_LIST_USER_COLUMNS,
  mapFollowListUserRow,
  selectFollowState,
} from '../rows/followListUserRow';
import { assertContentVisible, isUserIdVisible } from '../visibility';
import { isAfterUserCursor } from './userCursor';

const FOLLOW_LISTS = {
  followers: {
    ownerColumn: 'followee_id',
    listedColumn: 'follower_id',
    state: 'active',
  },
  following: {
    ownerColumn: 'follower_id',
    listedColumn: 'followee_id',
    state: 'active',
  },
  requests: {
    ownerColumn: 'followee_id',
    listedColumn: 'follower_id',
    state: 'pending',
  },
} as const;
type FollowListName = keyof typeof FOLLOW_LISTS;

/** True if the row of `follows` is in the owner's list and names a user whom the viewer may see. */
const isInFollowList = (
  viewerId: string | null,
  ownerId: string,
  listName: FollowListName,
): RawBuilder<boolean> => {
  const { ownerColumn, listedColumn, state } = FOLLOW_LISTS[listName];
  // `state` is a literal so that a generic plan can use the partial index.
  return sql`(
    ${sql.ref(ownerColumn)} = ${ownerId} and state = ${sql.lit(state)}
    and ${isUserIdVisible(viewerId, listedColumn)}
  )`;
};

/** A scalar subquery of the list's length as the viewer sees it. */
export const countFollowList = (
  viewerId: string | null,
  ownerId: string,
  listName: FollowListName,
): RawBuilder<number> =>
  sql`(select count(*)::int from follows where ${isInFollowList(viewerId, ownerId, listName)})`;

const loadFollowListPage = async (
  db: Database,
  viewerId: string | null,
  ownerId: string,
  listName: FollowListName,
  { cursor, limit }: PageQuery,
): Promise<Page<FollowListUser>> => {
  const { listedColumn } = FOLLOW_LISTS[listName];
  const rows = await db
    .selectFrom('follows')
    .innerJoin('profiles', 'profiles.id', listedColumn)
    .select([
      ...FOLLOW_LIST_USER_COLUMNS,
      selectFollowState(viewerId),
      'follows.created_at',
    ])
    .where(isInFollowList(viewerId, ownerId, listName))
    .where(isAfterUserCursor(cursor, 'follows.created_at', listedColumn))
    .orderBy('follows.created_at', 'desc')
    .orderBy(listedColumn, 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows, limit, mapFollowListUserRow, row => [
    row.created_at,
    row.user_id,
  ]);
};

export const listFollows = async (
  db: Database,
  viewerId: string | null,
  ownerId: string,
  direction: FollowDirection,
  page: PageQuery,
): Promise<Page<FollowListUser>> => {
  await assertContentVisible(db, viewerId, ownerId);
  return loadFollowListPage(db, viewerId, ownerId, direction, page);
};

export const listFollowRequests = (
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<FollowListUser>> =>
  loadFollowListPage(db, userId, userId, 'requests', page);
