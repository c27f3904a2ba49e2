import type { Album } from '@fullspin/contract/albums';
import type { Genre } from '@fullspin/contract/genres';
import type { Log } from '@fullspin/contract/logs';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import type { UserProfile } from '@fullspin/contract/users';
import { type RawBuilder, sql } from 'kysely';

import { createNotFoundError } from '../../core/errors';
import type { Database } from '../../db/database';
import { countFollowList } from '../follows/followLists';
import { listLogs } from '../logs/logQueries';
import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import {
  FOLLOW_LIST_USER_COLUMNS,
  mapFollowListUserRow,
  selectFollowState,
} from '../rows/followListUserRow';
import {
  assertContentVisible,
  isContentVisible,
  isNotHidden,
  isProfileVisible,
} from '../visibility';

const countAlbums = (userId: string): RawBuilder<number> => sql`(
  select count(*)::int from (
    select album_id from logs where user_id = ${userId}
    union
    select album_id from ratings where user_id = ${userId}
  ) as album_ids
)`;

const isFollowerOf = (
  viewerId: string | null,
): RawBuilder<boolean> => sql`exists (
  select from follows where follower_id = profiles.id and followee_id = ${viewerId} and state = 'active'
)`;

const loadPinnedAlbums = async (
  db: Database,
  albumIds: string[],
): Promise<Album[]> => {
  if (albumIds.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('albums')
    .select(ALBUM_COLUMNS)
    .where(sql<boolean>`id = any(${albumIds})`)
    .orderBy(sql`array_position(${albumIds}, id)`)
    .execute();
  return rows.map(mapAlbumRow);
};

export const getUserProfile = async (
  db: Database,
  viewerId: string | null,
  userId: string,
): Promise<UserProfile> => {
  const row = await db
    .selectFrom('profiles')
    .select([
      ...FOLLOW_LIST_USER_COLUMNS,
      'bio',
      'favourite_genres',
      'pinned_album_ids',
      selectFollowState(viewerId),
      isFollowerOf(viewerId).as('follows_viewer'),
      isContentVisible(viewerId).as('is_content_visible'),
      isNotHidden(viewerId, 'profiles').as('is_not_hidden'),
      countAlbums(userId).as('album_count'),
      countFollowList(viewerId, userId, 'followers').as('follower_count'),
      countFollowList(viewerId, userId, 'following').as('following_count'),
      countFollowList(viewerId, userId, 'requests').as('request_count'),
    ])
    .where('id', '=', userId)
    .where(isProfileVisible(viewerId))
    .executeTakeFirstOrThrow(() => createNotFoundError('User'));

  const summary = {
    ...mapFollowListUserRow(row),
    avatarKey: row.is_not_hidden ? row.avatar_key : null,
    albumCount: row.album_count,
    followerCount: row.follower_count,
    followingCount: row.following_count,
    followRequestCount: viewerId === userId ? row.request_count : 0,
    followsViewer: row.follows_viewer,
    isHidden: viewerId === userId && row.profile_visibility === 'hidden',
    isContentVisible: row.is_content_visible,
  };
  if (!row.is_content_visible) {
    return { ...summary, bio: '', favouriteGenres: [], pinnedAlbums: [] };
  }
  return {
    ...summary,
    bio: row.is_not_hidden ? row.bio : '',
    favouriteGenres: row.favourite_genres,
    pinnedAlbums: await loadPinnedAlbums(db, row.pinned_album_ids),
  };
};

export const listUserLogs = async (
  db: Database,
  viewerId: string | null,
  ownerId: string,
  page: PageQuery,
): Promise<Page<Log>> => {
  await assertContentVisible(db, viewerId, ownerId);
  return listLogs(db, { ...page, viewerId, ownerId });
};

export const getFavouriteGenres = async (
  db: Database,
  userId: string,
): Promise<Genre[]> => {
  const row = await db
    .selectFrom('profiles')
    .select('favourite_genres')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return row.favourite_genres;
};
