import { type Album, albumSchema } from '@fullspin/contract/albums';
import type { Log, UpdateLogInput } from '@fullspin/contract/logs';
import {
  applyDirectRating,
  applyLogDeletion,
  applyLogStars,
  applyLogStarsRemoval,
  type Rating,
} from '@fullspin/contract/ratings';
import type { Review, ReviewContent } from '@fullspin/contract/reviews';
import { nanoid } from '@reduxjs/toolkit';

import type { LogFormValues } from '../../utils/logForm';
import type { AlbumHistory } from '../albumHistory';
import {
  type Operation,
  type RatingChange,
  toReviewContent,
} from './operations';

// Each builder predicts what the server will store, with the contract's rating rules.

const getTimestamp = (): string => new Date().toISOString();

const getOtherLogs = ({ logs }: AlbumHistory, log: Log): Log[] =>
  logs.filter(({ id }) => id !== log.id);

const toRatingChange = (
  history: AlbumHistory,
  { album }: Log,
  rating: Rating | null,
): RatingChange => ({
  album,
  previousStars: history.rating?.stars ?? null,
  rating,
});

/** Returns the change after `log` has gained, changed or lost its stars. */
const predictStarsChange = (history: AlbumHistory, log: Log): RatingChange => {
  const { id, stars, starsGivenAt: givenAt } = log;
  return toRatingChange(
    history,
    log,
    stars && givenAt
      ? applyLogStars(history.rating, id, { stars, givenAt })
      : applyLogStarsRemoval(history.rating, id, getOtherLogs(history, log)),
  );
};

/** Returns `review` itself if `content` changes nothing, and null if its body is blank. */
const predictReview = (
  review: Review | null,
  content: ReviewContent,
): Review | null => {
  const { hasSpoilers } = content;
  const body = content.body.trim();
  if (body === '') {
    return null;
  }
  if (!review) {
    return {
      id: nanoid(),
      body,
      hasSpoilers,
      likeCount: 0,
      visibility: 'public',
      createdAt: getTimestamp(),
      editedAt: null,
    };
  }
  if (body !== review.body) {
    return { ...review, body, hasSpoilers, editedAt: getTimestamp() };
  }
  return hasSpoilers === review.hasSpoilers
    ? review
    : { ...review, hasSpoilers };
};

export const buildCreateLog = (
  history: AlbumHistory,
  album: Album,
  logId: string,
  values: LogFormValues,
): Extract<Operation, { type: 'createLog' }> => {
  const { listenedOn, stars, isRelisten } = values;
  const createdAt = getTimestamp();
  const log: Log = {
    id: logId,
    // Parsing strips the fields of richer album types, which would go stale in storage.
    album: albumSchema.parse(album),
    listenedOn,
    stars,
    starsGivenAt: stars === null ? null : createdAt,
    isRelisten,
    review: predictReview(null, values),
    createdAt,
  };
  return {
    type: 'createLog',
    log,
    ratingChange: stars === null ? undefined : predictStarsChange(history, log),
  };
};

/** Sends only the changed fields, so that other devices' edits survive. Returns null if there are none. */
export const buildUpdateLog = (
  history: AlbumHistory,
  previousLog: Log,
  values: LogFormValues,
): Operation | null => {
  const { listenedOn, stars, isRelisten } = values;
  const review = predictReview(previousLog.review, values);
  const changes: UpdateLogInput = {
    ...(listenedOn !== previousLog.listenedOn && { listenedOn }),
    ...(stars !== previousLog.stars && { stars }),
    ...(isRelisten !== previousLog.isRelisten && { isRelisten }),
    ...(review !== previousLog.review && { review: toReviewContent(review) }),
  };
  if (Object.keys(changes).length === 0) {
    return null;
  }

  const log: Log = { ...previousLog, listenedOn, stars, isRelisten, review };
  if (stars === previousLog.stars) {
    return { type: 'updateLog', log, previousLog, changes };
  }
  log.starsGivenAt = stars === null ? null : getTimestamp();
  const ratingChange = predictStarsChange(history, log);
  return { type: 'updateLog', log, previousLog, changes, ratingChange };
};

/** Sends every field of `log`, whatever the server holds. */
export const buildOverwriteLog = (log: Log): Operation => {
  const { listenedOn, stars, isRelisten, review } = log;
  return {
    type: 'updateLog',
    log,
    previousLog: log,
    changes: { listenedOn, stars, isRelisten, review: toReviewContent(review) },
  };
};

export const buildDeleteLog = (
  history: AlbumHistory,
  log: Log,
): Extract<Operation, { type: 'deleteLog' }> => {
  const rating = applyLogDeletion(
    history.rating,
    log.id,
    getOtherLogs(history, log),
  );
  return {
    type: 'deleteLog',
    log,
    ratingChange:
      rating === history.rating
        ? undefined
        : toRatingChange(history, log, rating),
  };
};

/** Null `stars` removes the rating. */
export const buildSetRating = (
  album: Album,
  previousStars: number | null,
  stars: number | null,
): Operation => ({
  type: 'setRating',
  ratingChange: {
    album: albumSchema.parse(album),
    previousStars,
    rating:
      stars === null
        ? null
        : applyDirectRating({ stars, givenAt: getTimestamp() }),
  },
});

/** A blank body deletes the review. Returns null if `content` changes nothing. */
export const buildUpdateReview = (
  album: Album,
  previousReview: Review,
  content: ReviewContent,
): Operation | null => {
  const review = predictReview(previousReview, content);
  if (!review) {
    return { type: 'deleteReview', album, review: previousReview };
  }
  return review === previousReview
    ? null
    : { type: 'updateReview', album, review, previousReview };
};
