import type { CreateLogInput, Log } from '@fullspin/contract/logs';
import { applyLogStars } from '@fullspin/contract/ratings';
import { buildSearchText } from '@fullspin/contract/searchText';
import { sql } from 'kysely';

import type { DatabaseTransaction } from '../../db/database';
import { lookUpRow } from '../../db/lookUpRow';
import { type Bindables, precompileQuery } from '../../db/precompiledQuery';
import { type RatingChange, saveRatingChanges } from '../ratings/ratingChanges';
import { LOG_COLUMNS, mapLogRow } from '../rows/logRow';
import { mapRatingRow, RATING_COLUMNS } from '../rows/ratingRow';

export interface LogRequest {
  userId: string;
  input: CreateLogInput;
}

const buildInputRow = ({ userId, input }: LogRequest): object => ({
  id: input.id,
  user_id: userId,
  album_id: input.albumId,
  listened_on: input.listenedOn,
  stars: input.stars,
  stars_given_at: input.stars && new Date().toISOString(),
  // If it is null, the user's history decides.
  is_relisten: input.isRelisten === undefined ? false : input.isRelisten,
  body: input.review?.body,
  search_text: input.review && buildSearchText(input.review.body),
  has_spoilers: input.review?.hasSpoilers ?? false,
});

/**
 * Inserts the logs, their reviews and their activities, and returns each log with
 * its user's current rating. A log whose id already exists is skipped.
 */
const insertLogRows = precompileQuery(
  (db, { rowsJson }: Bindables<{ rowsJson: string }>) =>
    db
      .with(
        'inputs',
        () => sql`(
          select * from json_to_recordset(${rowsJson}) as inputs (
            id uuid, user_id uuid, album_id bigint, listened_on date, stars smallint,
            stars_given_at timestamptz, is_relisten boolean, body text, search_text text, has_spoilers boolean
          )
        )`,
      )
      .with('new_logs', query =>
        query
          .insertInto('logs')
          .columns([
            'id',
            'user_id',
            'album_id',
            'listened_on',
            'stars',
            'stars_given_at',
            'is_relisten',
          ])
          .expression(
            sql`select id, user_id, album_id, listened_on, stars, stars_given_at, coalesce(is_relisten, exists (
                  select from logs where user_id = inputs.user_id and album_id = inputs.album_id
                  union all
                  select from ratings where user_id = inputs.user_id and album_id = inputs.album_id
                )) from inputs`,
          )
          .onConflict(conflict => conflict.column('id').doNothing())
          .returningAll(),
      )
      .with('new_reviews', query =>
        query
          .insertInto('reviews')
          .columns([
            'log_id',
            'user_id',
            'album_id',
            'body',
            'search_text',
            'has_spoilers',
          ])
          .expression(
            sql`select id, user_id, inputs.album_id, body, search_text, has_spoilers
                from new_logs join inputs using (id, user_id) where body is not null`,
          )
          .returningAll(),
      )
      .with('new_activities', query =>
        query
          .insertInto('activities')
          .columns(['log_id', 'actor_id'])
          .expression(sql`select id, user_id from new_logs`),
      )
      .selectFrom('new_logs as logs')
      .crossJoinLateral(lookUpRow('albums', sql`id = logs.album_id`))
      .leftJoin('new_reviews as reviews', 'reviews.log_id', 'logs.id')
      .leftJoinLateral(
        lookUpRow(
          'ratings',
          sql`user_id = logs.user_id and album_id = logs.album_id`,
        ),
        join => join.onTrue(),
      )
      .select(['logs.user_id', ...LOG_COLUMNS, ...RATING_COLUMNS]),
);

/**
 * Saves the logs and the ratings that they give, and returns the new logs by user id.
 * `requests` has at most one entry per user, and `transaction` holds each user's lock.
 */
export const insertLogs = async (
  transaction: DatabaseTransaction,
  requests: LogRequest[],
): Promise<Map<string, Log>> => {
  const rows = await insertLogRows(transaction, {
    rowsJson: JSON.stringify(requests.map(buildInputRow)),
  });

  const ratingChanges: RatingChange[] = [];
  for (const row of rows) {
    if (row.stars && row.stars_given_at) {
      ratingChanges.push({
        userId: row.user_id,
        albumId: row.album_id,
        rating: applyLogStars(mapRatingRow(row), row.log_id, {
          stars: row.stars,
          givenAt: row.stars_given_at,
        }),
      });
    }
  }
  if (ratingChanges.length > 0) {
    await saveRatingChanges(transaction, ratingChanges);
  }
  return new Map(rows.map(row => [row.user_id, mapLogRow(row)]));
};
