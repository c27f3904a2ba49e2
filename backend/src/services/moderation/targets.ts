import { uuidSchema } from '@fullspin/contract/ids';
import type {
  ModerationTarget,
  TargetContent,
} from '@fullspin/contract/moderation';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import { cursorTimestampSchema } from '../../core/cursors';
import type { TargetColumns } from '../../db/tables/reports';
import { mapUserRow, USER_COLUMNS, type UserRow } from '../rows/userRow';

// A query that uses this module selects from a table with `TargetColumns`, and joins the author as `profiles`.

// Members can add albums, so the names of a list's albums can be what was reported.
const albumName = sql`albums.title || ' (' || albums.artist_name || ')'`;

const tierListText = sql`(
  select string_agg((tier ->> 'label') || ':' || coalesce(' ' || album_names, ''), E'\\n' order by tier_number)
  from jsonb_array_elements(lists.tiers) with ordinality as tier_rows (tier, tier_number),
  lateral (
    select string_agg(${albumName}, ', ' order by album_number) as album_names
    from jsonb_array_elements_text(tier -> 'albumIds') with ordinality as entries (album_id, album_number)
    join albums on albums.id = entries.album_id::bigint
  ) as tier_albums
)`;

const rankingText = sql`(
  select string_agg(album_number || '. ' || ${albumName}, E'\\n' order by album_number)
  from unnest(lists.album_ids) with ordinality as entries (album_id, album_number)
  join albums on albums.id = entries.album_id
)`;

const targetContent = sql<TargetContent | null>`(
  select json_build_object('title', title, 'body', body, 'isHidden', visibility = 'hidden')
  from (
    select albums.title, reviews.body, reviews.visibility
    from reviews join albums on albums.id = reviews.album_id
    where target_type = 'review' and reviews.id = target_id
    union all
    select null, messages.body, messages.visibility
    from messages where target_type = 'message' and messages.id = target_id
    union all
    select lists.title, coalesce(${tierListText}, ${rankingText}, ''), lists.visibility
    from lists where target_type = 'list' and lists.id = target_id and lists.state = 'published'
    union all
    select null, profiles.bio, profiles.visibility where target_type = 'profile'
  ) as content
)`;

export const TARGET_SELECTIONS = [
  ...USER_COLUMNS,
  'profiles.status as author_status',
  targetContent.as('content'),
] as const;

export const targetCursorSchema = z.tuple([cursorTimestampSchema, uuidSchema]);

/** A moderator does not judge their own content, and does not see that of an account being deleted. */
export const isModeratedBy = (moderatorId: string): RawBuilder<boolean> =>
  sql`(profiles.id <> ${moderatorId} and profiles.status <> 'deleting')`;

interface TargetRow extends TargetColumns, UserRow {
  author_status: string;
  content: TargetContent | null;
}

export const mapTargetRow = (row: TargetRow): ModerationTarget => ({
  targetType: row.target_type,
  targetId: row.target_id,
  // A moderator also sees an avatar that is hidden from other users.
  author: { ...mapUserRow(row), avatarKey: row.avatar_key },
  isAuthorSuspended: row.author_status === 'suspended',
  content: row.content,
});
