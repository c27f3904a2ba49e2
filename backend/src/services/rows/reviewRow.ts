import type { Review } from '@fullspin/contract/reviews';

export const REVIEW_COLUMNS = [
  'reviews.id as review_id',
  'reviews.body',
  'reviews.has_spoilers',
  'reviews.like_count',
  'reviews.visibility as review_visibility',
  'reviews.created_at as review_created_at',
  'reviews.edited_at',
] as const;

export interface ReviewRow {
  review_id: string;
  body: string;
  has_spoilers: boolean;
  like_count: number;
  review_visibility: Review['visibility'];
  review_created_at: string;
  edited_at: string | null;
}

export const mapReviewRow = (row: ReviewRow): Review => ({
  id: row.review_id,
  body: row.body,
  hasSpoilers: row.has_spoilers,
  likeCount: row.like_count,
  visibility: row.review_visibility,
  createdAt: row.review_created_at,
  editedAt: row.edited_at,
});
