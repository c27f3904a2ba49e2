import type { CreateLogInput, Log } from '@fullspin/contract/logs';
import { applyLogStars } from '@fullspin/contract/ratings';
import { buildSearchText } from '@fullspin/contract/searchText';
import { type RawBuilder, sql } from 'kysely';

import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import { runUserTransaction } from '../../db/userTransaction';
import { saveRatingChanges } from '../ratings/ratingChanges';
import { LOG_COLUMNS, type LogRow, mapLogRow } from '../rows/logRow';
import {
  mapRatingRow,
  RATING_COLUMNS,
  type RatingRow,
} from '../rows/ratingRow';
import { findOwnLog } from './logQueries';

const hasHeardAlbum = (userId: string, albumId: string): RawBuilder<boolean> =>
  sql`exists (select from logs where user_id = ${userId} and album_id = ${albumId})
    or exists (select from ratings where user_id = ${userId} and album_id = ${albumId})`;

/**
 * Inserts the log, its review and its activity in one round trip, and returns the log
 * with the user's current rating. Returns undefined if `input.id` already exists.
 */
const insertLog = (
  db: Database,
  userId: string,
  input: CreateLogInput,
): Promise<(LogRow & RatingRow) | undefined> =>
  db
    .with('new_log', query =>
      query
        .insertInto('logs')
        .values({
          id: input.id,
          user_id: userId,
          album_id: input.albumId,
          listened_on: input.listenedOn,
          stars: input.stars ?? null,
          stars_given_at: input.stars ? new Date().toISOString() : null,
          is_relisten:
            input.isRelisten === null
              ? hasHeardAlbum(userId, input.albumId)
              : Boolean(input.isRelisten),
        })
        .onConflict(conflict => conflict.column('id').doNothing())
        .returningAll(),
    )
    .with('new_review', query =>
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
          sql`select id, user_id, album_id, ${input.review?.body ?? null},
                ${buildSearchText(input.review?.body ?? '')}, ${input.review?.hasSpoilers ?? false}
              from new_log where ${Boolean(input.review)}`,
        )
        .returningAll(),
    )
    .with('new_activity', query =>
      query
        .insertInto('activities')
        .columns(['log_id', 'actor_id'])
        .expression(sql`select id, user_id from new_log`),
    )
    .selectFrom('new_log as logs')
    .innerJoin('albums', 'albums.id', 'logs.album_id')
    .leftJoin('new_review as reviews', 'reviews.log_id', 'logs.id')
    .leftJoin('ratings', join =>
      join
        .onRef('ratings.user_id', '=', 'logs.user_id')
        .onRef('ratings.album_id', '=', 'logs.album_id'),
    )
    .select([...LOG_COLUMNS, ...RATING_COLUMNS])
    .executeTakeFirst();

/** Creates a log. Repeating `input.id` returns the existing log and changes nothing. */
export const createLog = (
  db: Database,
  userId: string,
  input: CreateLogInput,
): Promise<Log> =>
  runUserTransaction(db, userId, async transaction => {
    const row = await insertLog(transaction, userId, input);
    if (!row) {
      const existingLog = await findOwnLog(transaction, userId, input.id);
      if (!existingLog) {
        throw new AppError('conflict', 'id is already in use');
      }
      return existingLog;
    }

    const log = mapLogRow(row);
    if (log.stars && log.starsGivenAt) {
      const rating = applyLogStars(mapRatingRow(row), log.id, {
        stars: log.stars,
        givenAt: log.starsGivenAt,
      });
      await saveRatingChanges(transaction, userId, [
        { albumId: log.album.id, rating },
      ]);
    }
    return log;
  });
