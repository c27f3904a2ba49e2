import { type RawBuilder, sql } from 'kysely';

import { isNotHidden, isProfileVisible } from '../visibility';
import {
  readListenLaterItems,
  readLogs,
  readRatings,
  readUndatedReviews,
} from './historyRecords';
import { createRecordReader, type RecordReader } from './recordReader';

export interface JsonSection {
  name: string;
  /** The tables whose rows the section exports. */
  tableNames: string[];
  /** True if the section is one object rather than an array. */
  isSingleRecord?: boolean;
  readRecords: RecordReader<unknown>;
}

/** Builds a reader whose records are the rows of the query, unchanged. */
const createRowReader = (
  buildQuery: (userId: string) => RawBuilder<unknown>,
): RecordReader<unknown> => createRecordReader(buildQuery, row => row);

const ALBUM_JSON = sql`json_build_object(
  'id', albums.id::text, 'title', albums.title,
  'artistName', albums.artist_name, 'releaseDate', albums.release_date
)`;

const USER_JSON = sql`json_build_object('id', profiles.id, 'handle', profiles.handle)`;

/** `albumIds` is a set-returning function call. The result keeps its order. */
const selectAlbumArray = (albumIds: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`array(
    select ${ALBUM_JSON} from ${albumIds} with ordinality as item (album_id, item_index)
    join albums on albums.id = item.album_id::bigint order by item_index
  )`;

export const JSON_SECTIONS: JsonSection[] = [
  {
    name: 'profile',
    tableNames: ['accounts', 'profiles'],
    isSingleRecord: true,
    readRecords: createRowReader(
      userId => sql`
        select id, email, handle, display_name as "displayName", bio,
          favourite_genres as "favouriteGenres",
          ${selectAlbumArray(sql`unnest(pinned_album_ids)`)} as "pinnedAlbums",
          is_private as "isPrivate", visibility, role, status,
          muted_notification_types as "mutedNotificationTypes",
          password_hash is not null as "hasPassword", accounts.created_at as "createdAt"
        from accounts join profiles using (id) where id = ${userId}`,
    ),
  },
  { name: 'logs', tableNames: ['logs', 'reviews'], readRecords: readLogs },
  {
    name: 'undatedReviews',
    tableNames: ['reviews'],
    readRecords: readUndatedReviews,
  },
  { name: 'ratings', tableNames: ['ratings'], readRecords: readRatings },
  {
    name: 'listenLater',
    tableNames: ['listen_later_items'],
    readRecords: readListenLaterItems,
  },
  {
    name: 'tierLists',
    tableNames: ['lists'],
    readRecords: createRowReader(
      userId => sql`
        select lists.id, title, artists.name as "artistName", array(
            select json_build_object(
              'label', tier -> 'label',
              'albums', ${selectAlbumArray(sql`jsonb_array_elements_text(tier -> 'albumIds')`)}
            )
            from jsonb_array_elements(tiers) with ordinality as element (tier, tier_index)
            order by tier_index
          ) as tiers,
          state, visibility, created_at as "createdAt", updated_at as "updatedAt"
        from lists join artists on artists.id = lists.artist_id
        where user_id = ${userId} and type = 'tierlist' order by created_at, lists.id`,
    ),
  },
  {
    name: 'rankings',
    tableNames: ['lists'],
    readRecords: createRowReader(
      userId => sql`
        select id, title, ${selectAlbumArray(sql`unnest(album_ids)`)} as albums,
          state, visibility, created_at as "createdAt", updated_at as "updatedAt"
        from lists where user_id = ${userId} and type = 'ranking' order by created_at, id`,
    ),
  },
  {
    name: 'likes',
    tableNames: ['review_likes'],
    readRecords: createRowReader(
      userId => sql`
        select review_id as "reviewId", ${ALBUM_JSON} as album, likes.created_at as "createdAt"
        from review_likes as likes
        join reviews on reviews.id = review_id join albums on albums.id = reviews.album_id
        where likes.user_id = ${userId} order by likes.created_at, review_id`,
    ),
  },
  {
    name: 'following',
    tableNames: ['follows'],
    readRecords: createRowReader(
      userId => sql`
        select ${USER_JSON} as "user", state, follows.created_at as "createdAt"
        from follows join profiles on profiles.id = followee_id
        where follower_id = ${userId} and ${isProfileVisible(userId)} order by handle`,
    ),
  },
  {
    name: 'followers',
    tableNames: ['follows'],
    readRecords: createRowReader(
      userId => sql`
        select ${USER_JSON} as "user", state, follows.created_at as "createdAt"
        from follows join profiles on profiles.id = follower_id
        where followee_id = ${userId} and ${isProfileVisible(userId)} order by handle`,
    ),
  },
  {
    name: 'blocks',
    tableNames: ['blocks'],
    // A guest's view of profiles applies here and to messages, because a block hides neither.
    readRecords: createRowReader(
      userId => sql`
        select ${USER_JSON} as "user", blocks.created_at as "createdAt"
        from blocks join profiles on profiles.id = blocked_id
        where blocker_id = ${userId} and ${isProfileVisible(null)} order by handle`,
    ),
  },
  {
    name: 'messages',
    tableNames: ['threads', 'messages'],
    readRecords: createRowReader(
      userId => sql`
        select messages.id, thread_id as "threadId", ${USER_JSON} as "otherUser",
          case when sender_id = ${userId} then 'sent' else 'received' end as direction,
          body, messages.visibility, messages.created_at as "createdAt", read_at as "readAt"
        from threads
        join profiles on profiles.id in (first_user_id, second_user_id) and profiles.id <> ${userId}
        join messages on messages.thread_id = threads.id
        where ${userId} in (first_user_id, second_user_id)
          and ${isProfileVisible(null)} and ${isNotHidden(userId, 'messages')}
        order by thread_id, sequence_number`,
    ),
  },
  {
    name: 'reports',
    tableNames: ['reports'],
    readRecords: createRowReader(
      userId => sql`
        select id, target_type as "targetType", target_id as "targetId", reason, note, state,
          created_at as "createdAt"
        from reports where reporter_id = ${userId} order by created_at, id`,
    ),
  },
  {
    name: 'dismissals',
    tableNames: ['dismissals'],
    readRecords: createRowReader(
      userId => sql`
        select ${ALBUM_JSON} as album from dismissals join albums on albums.id = album_id
        where user_id = ${userId} order by album_id`,
    ),
  },
  {
    name: 'addedAlbums',
    tableNames: ['album_additions'],
    readRecords: createRowReader(
      userId => sql`
        select ${ALBUM_JSON} as album from album_additions join albums on albums.id = album_id
        where user_id = ${userId} order by album_id`,
    ),
  },
  {
    name: 'imports',
    tableNames: ['imports'],
    readRecords: createRowReader(
      userId => sql`
        select id, file_name as "fileName", state, created_at as "createdAt"
        from imports where user_id = ${userId} order by created_at, id`,
    ),
  },
  {
    name: 'sessions',
    tableNames: ['sessions', 'device_tokens'],
    readRecords: createRowReader(
      userId => sql`
        select created_at as "createdAt",
          array(select platform from device_tokens where session_id = sessions.id) as "pushPlatforms"
        from sessions where user_id = ${userId} order by created_at`,
    ),
  },
];
