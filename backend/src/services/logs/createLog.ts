import type { CreateLogInput, Log } from '@fullspin/contract/logs';
import { applyLogStars } from '@fullspin/contract/ratings';
import { buildSearchText } from '@fullspin/contract/searchText';
import { type RawBuilder, sql } from 'kysely';

import { AppError } from '../../core/errors';
import type { Database } from '../../db/database';
import { type Bindables, precompileQuery } from '../../db/precompiledQuery';
import { runUserTransaction } from '../../db/userTransaction';
import { saveRatingChanges } from '../ratings/ratingChanges';
import { LOG_COLUMNS, mapLogRow } from '../rows/logRow';
import { mapRatingRow, RATING_COLUMNS } from '../rows/ratingRow';
import { findOwnLog } from './logQueries';

interface NewLog {
  id: string;
  userId: string;
  albumId: string;
  listenedOn: string;
  stars: number | null;
  starsGivenAt: string | null;
  /** If null, the user's history decides. */
  isRelisten: boolean | null;
  reviewBody: string | null;
  reviewSearchText: string;
  hasSpoilers: boolean;
}

const buildNewLog = (userId: string, input: CreateLogInput): NewLog => ({
  id: input.id,
  userId,
  albumId: input.albumId,
  listenedOn: input.listenedOn,
  stars: input.stars ?? null,
  starsGivenAt: input.stars ? new Date().toISOString() : null,
  isRelisten: input.isRelisten === undefined ? false : input.isRelisten,
  reviewBody: input.review?.body ?? null,
  reviewSearchText: buildSearchText(input.review?.body ?? ''),
  hasSpoilers: input.review?.hasSpoilers ?? false,
});

const hasHeardAlbum = ({
  userId,
  albumId,
}: Bindables<NewLog>): RawBuilder<boolean> =>
  sql`exists (select from logs where user_id = ${userId} and album_id = ${albumId})
    or exists (select from ratings where user_id = ${userId} and album_id = ${albumId})`;

/**
 * Inserts the log, its review and its activity in one round trip, and returns the log
 * with the user's current rating. Returns no row if `log.id` already exists.
 */
const insertLog = precompileQuery((db, log: Bindables<NewLog>) =>
  db
    .with('new_log', query =>
      query
        .insertInto('logs')
        .values({
          id: log.id,
          user_id: log.userId,
          album_id: log.albumId,
          listened_on: log.listenedOn,
          stars: log.stars,
          stars_given_at: log.starsGivenAt,
          is_relisten: sql`coalesce(${log.isRelisten}, ${hasHeardAlbum(log)})`,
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
          sql`select id, user_id, album_id, ${log.reviewBody}, ${log.reviewSearchText}, ${log.hasSpoilers}
              from new_log where ${log.reviewBody}::text is not null`,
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
    .select([...LOG_COLUMNS, ...RATING_COLUMNS]),
);

/** Creates a log. Repeating `input.id` returns the existing log and changes nothing. */
export const createLog = (
  db: Database,
  userId: string,
  input: CreateLogInput,
): Promise<Log> =>
  runUserTransaction(db, userId, async transaction => {
    const [row] = await insertLog(transaction, buildNewLog(userId, input));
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
