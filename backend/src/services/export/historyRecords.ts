import { ALBUM_COLUMNS, mapAlbumRow } from '../rows/albumRow';
import { LOG_COLUMNS, mapLogRow } from '../rows/logRow';
import { mapRatingRow, RATING_COLUMNS } from '../rows/ratingRow';
import { mapReviewRow, REVIEW_COLUMNS } from '../rows/reviewRow';
import { createRecordReader } from './recordReader';

export const readLogs = createRecordReader(
  (userId, db) =>
    db
      .selectFrom('logs')
      .innerJoin('albums', 'albums.id', 'logs.album_id')
      .leftJoin('reviews', 'reviews.log_id', 'logs.id')
      .select(LOG_COLUMNS)
      .where('logs.user_id', '=', userId)
      .orderBy('logs.listened_on')
      .orderBy('logs.sequence_number'),
  mapLogRow,
);

export const readUndatedReviews = createRecordReader(
  (userId, db) =>
    db
      .selectFrom('reviews')
      .innerJoin('albums', 'albums.id', 'reviews.album_id')
      .select([...REVIEW_COLUMNS, ...ALBUM_COLUMNS])
      .where('reviews.user_id', '=', userId)
      .where('reviews.log_id', 'is', null)
      .orderBy('reviews.created_at')
      .orderBy('reviews.id'),
  row => ({ ...mapReviewRow(row), album: mapAlbumRow(row) }),
);

export const readRatings = createRecordReader(
  (userId, db) =>
    db
      .selectFrom('ratings')
      .innerJoin('albums', 'albums.id', 'ratings.album_id')
      .select([...RATING_COLUMNS, ...ALBUM_COLUMNS])
      .where('ratings.user_id', '=', userId)
      .orderBy('ratings.given_at')
      .orderBy('ratings.album_id'),
  row => ({ album: mapAlbumRow(row), ...mapRatingRow(row) }),
);

export const readListenLaterItems = createRecordReader(
  (userId, db) =>
    db
      .selectFrom('listen_later_items as items')
      .innerJoin('albums', 'albums.id', 'items.album_id')
      .select(['items.note', 'items.added_at', ...ALBUM_COLUMNS])
      .where('items.user_id', '=', userId)
      .orderBy('items.added_at')
      .orderBy('items.album_id'),
  row => ({ album: mapAlbumRow(row), note: row.note, addedAt: row.added_at }),
);
