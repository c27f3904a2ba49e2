import type { FeedItem } from '@fullspin/contract/feed';
import type { ListSummary } from '@fullspin/contract/lists';
import type { Page, PageQuery } from '@fullspin/contract/pages';
import { type Nullable, type RawBuilder, type Selectable, sql } from 'kysely';
import { z } from 'zod';

import { buildPage, cursorBigintSchema, decodeCursor } from '../core/cursors';
import { PAGE_BATCH_SIZE, precompileBatchedQuery } from '../db/batchedQuery';
import type { Database } from '../db/database';
import { lookUpRow } from '../db/lookUpRow';
import type { Bindables } from '../db/precompiledQuery';
import type { Tables } from '../db/tables';
import { loadListSummaries } from './lists/listQueries';
import { isLikedBy } from './reviews/likes';
import { LOG_COLUMNS, type LogRow, mapLogRow } from './rows/logRow';
import { mapUserRow, USER_COLUMNS, type UserRow } from './rows/userRow';
import { isListStateVisible, isNotHidden, selectFollowees } from './visibility';

const MAX_BIGINT = '9223372036854775807';
const feedCursorSchema = z.tuple([cursorBigintSchema]);

interface FeedRow extends UserRow, Nullable<LogRow> {
  activity_id: string;
  activity_created_at: string;
  list_id: string | null;
  is_liked: boolean;
}

interface FeedValues {
  viewerId: string;
  beforeId: string;
  count: number;
}

/**
 * A subquery of the latest `count` activities below `beforeId`. Only the `count` most
 * recently active followees can contribute, so each other followee costs one index probe.
 */
const selectActivities = ({
  viewerId,
  beforeId,
  count,
}: Bindables<FeedValues>): RawBuilder<Selectable<Tables['activities']>> => {
  const followeeActivities = sql`
    select * from activities
    where actor_id = followees.followee_id and id < ${beforeId}
      and activities.followee_id is null
      and (list_id is null or (select ${isListStateVisible(viewerId)} from lists where lists.id = list_id))`;
  // If there are `count` contributors, their latest activities fill the page, so no earlier one is read.
  const minId = sql`(select case when count(*) = ${count} then min(latest_id) else 0 end from contributors)`;
  return sql`(
    with contributors as (
      select followees.followee_id, latest.id as latest_id
      from ${selectFollowees(viewerId)} as followees,
        lateral (${followeeActivities} order by id desc limit 1) as latest
      order by latest.id desc limit ${count}
    )
    select latest.*
    from contributors as followees,
      lateral (${followeeActivities} and id >= ${minId} order by id desc limit ${count}) as latest
    order by latest.id desc limit ${count}
  )`;
};

const loadFeedRows = precompileBatchedQuery(
  {
    valueTypes: { viewerId: 'uuid', beforeId: 'bigint', count: 'integer' },
    maxBatchSize: PAGE_BATCH_SIZE,
  },
  (db, values: Bindables<FeedValues>) =>
    db
      .selectFrom(selectActivities(values).as('activities'))
      .crossJoinLateral(lookUpRow('profiles', sql`id = activities.actor_id`))
      .leftJoinLateral(lookUpRow('logs', sql`id = activities.log_id`), join =>
        join.onTrue(),
      )
      .leftJoinLateral(lookUpRow('albums', sql`id = logs.album_id`), join =>
        join.onTrue(),
      )
      .leftJoinLateral(lookUpRow('reviews', sql`log_id = logs.id`), join =>
        join.on(isNotHidden(values.viewerId, 'reviews')),
      )
      .select([
        'activities.id as activity_id',
        'activities.created_at as activity_created_at',
        'activities.list_id',
        ...USER_COLUMNS,
        ...LOG_COLUMNS,
        isLikedBy(values.viewerId).as('is_liked'),
      ])
      .orderBy('activities.id', 'desc'),
);

const hasLog = (row: FeedRow): row is FeedRow & LogRow => row.log_id !== null;

/** Returns undefined for a list that was deleted or unpublished after `row` was read. */
const mapFeedRow = (
  row: FeedRow,
  listsById: Map<string, ListSummary>,
): FeedItem | undefined => {
  const activity = {
    id: row.activity_id,
    actor: mapUserRow(row),
    createdAt: row.activity_created_at,
  };
  if (hasLog(row)) {
    const log = mapLogRow(row);
    const type = log.review ? 'review' : 'log';
    return { type, log, isLiked: row.is_liked, ...activity };
  }
  const list = listsById.get(row.list_id ?? '');
  return list && { type: list.type, list, ...activity };
};

/** Pages the logs and published lists of the viewer's followees, newest first. */
export const listFeed = async (
  db: Database,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<FeedItem>> => {
  const [beforeId] = decodeCursor(cursor, feedCursorSchema) ?? [MAX_BIGINT];
  const rows = await loadFeedRows(db, { viewerId, beforeId, count: limit + 1 });
  const listIds = rows.flatMap(row => row.list_id ?? []);
  const listsById = await loadListSummaries(db, viewerId, listIds);
  const { items, nextCursor } = buildPage(
    rows,
    limit,
    row => mapFeedRow(row, listsById),
    row => [row.activity_id],
  );
  return { items: items.filter(item => item !== undefined), nextCursor };
};
