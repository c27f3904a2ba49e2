import type { Log } from '@fullspin/contract/logs';
import type { Nullable } from 'kysely';

import { ALBUM_COLUMNS, type AlbumRow, mapAlbumRow } from './albumRow';
import { mapReviewRow, REVIEW_COLUMNS, type ReviewRow } from './reviewRow';

/** Requires `logs` joined to `albums` and left-joined to `reviews`. */
export const LOG_COLUMNS = [
  'logs.id as log_id',
  'logs.sequence_number',
  'logs.listened_on',
  'logs.stars',
  'logs.stars_given_at',
  'logs.is_relisten',
  'logs.created_at as log_created_at',
  ...ALBUM_COLUMNS,
  ...REVIEW_COLUMNS,
] as const;

export interface LogRow extends AlbumRow, Nullable<ReviewRow> {
  log_id: string;
  sequence_number: string;
  listened_on: string;
  stars: number | null;
  stars_given_at: string | null;
  is_relisten: boolean;
  log_created_at: string;
}

const hasReview = (row: LogRow): row is LogRow & ReviewRow =>
  row.review_id !== null;

export const mapLogRow = (row: LogRow): Log => ({
  id: row.log_id,
  album: mapAlbumRow(row),
  listenedOn: row.listened_on,
  stars: row.stars,
  starsGivenAt: row.stars_given_at,
  isRelisten: row.is_relisten,
  review: hasReview(row) ? mapReviewRow(row) : null,
  createdAt: row.log_created_at,
});
