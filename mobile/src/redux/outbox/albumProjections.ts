import type { AlbumDetails } from '@fullspin/contract/albumDetails';
import type { User } from '@fullspin/contract/profiles';
import type { Rating } from '@fullspin/contract/ratings';
import type { AlbumReview } from '@fullspin/contract/reviews';

import type { Write } from './outboxSlice';
import { getRatingChanges } from './projections';

/** Returns the user's rating of `albumId`, given the `rating` that the server reported. */
export const projectRating = (
  albumId: string,
  rating: Rating | null,
  writes: Write[],
): Rating | null =>
  getRatingChanges(writes)
    .filter(({ album }) => album.id === albumId)
    .reduce(
      // A log keeps the direct rating under it, which may have been unknown when the log was queued.
      (current, { rating: next }) =>
        next?.sourceLogId ? { ...next, direct: current?.direct ?? null } : next,
      rating,
    );

/** Replaces the user's contribution to the album's totals and histogram with their projected rating. */
export const projectAlbumDetails = (
  album: AlbumDetails,
  writes: Write[],
): AlbumDetails => {
  const viewerRating = projectRating(album.id, album.viewerRating, writes);
  const oldStars = album.viewerRating?.stars ?? 0;
  const newStars = viewerRating?.stars ?? 0;
  return {
    ...album,
    viewerRating,
    ratingSum: album.ratingSum + newStars - oldStars,
    ratingCount: album.ratingCount + Math.sign(newStars) - Math.sign(oldStars),
    histogram: album.histogram.map(
      (count, index) =>
        count + Number(newStars === index + 1) - Number(oldStars === index + 1),
    ),
  };
};

export interface LocalReview extends AlbumReview {
  /** True until a response has listed the review. Its `id` is then provisional. */
  isLocalOnly?: boolean;
  isWaitingToSync?: boolean;
}

interface ReviewListScope {
  albumId: string;
  author: User;
}

const applyReviewWrite = (
  reviews: LocalReview[],
  { operation, status }: Write,
  { albumId, author }: ReviewListScope,
): LocalReview[] => {
  const isWaitingToSync = status === 'pending';
  if (operation.type === 'deleteReview') {
    return reviews.filter(({ id }) => id !== operation.review.id);
  }
  if (operation.type === 'updateReview') {
    const { id, body, hasSpoilers, editedAt } = operation.review;
    return reviews.map(listed =>
      listed.id === id
        ? { ...listed, body, hasSpoilers, editedAt, isWaitingToSync }
        : listed,
    );
  }
  if (!('log' in operation) || operation.log.album.id !== albumId) {
    return reviews;
  }

  const { id: logId, review, stars } = operation.log;
  if (operation.type === 'deleteLog' || !review) {
    return reviews.filter(listed => listed.logId !== logId);
  }
  if (!reviews.some(listed => listed.logId === logId)) {
    return [
      {
        ...review,
        author,
        logId,
        stars,
        isLiked: false,
        isLocalOnly: true,
        isWaitingToSync,
      },
      ...reviews,
    ];
  }
  const { body, hasSpoilers, editedAt } = review;
  return reviews.map(listed =>
    listed.logId === logId
      ? { ...listed, body, hasSpoilers, editedAt, stars, isWaitingToSync }
      : listed,
  );
};

/** Applies `writes` to an album's reviews. A review that is not yet listed comes first. */
export const projectReviews = (
  reviews: AlbumReview[],
  writes: Write[],
  scope: ReviewListScope,
): LocalReview[] =>
  writes.reduce<LocalReview[]>(
    (result, write) => applyReviewWrite(result, write, scope),
    reviews,
  );
