import type { Album } from '@fullspin/contract/albums';
import type { SendMessageInput } from '@fullspin/contract/chat';
import type { ListenLaterItem } from '@fullspin/contract/listenLater';
import type {
  CreateLogInput,
  Log,
  UpdateLogInput,
} from '@fullspin/contract/logs';
import type { Rating } from '@fullspin/contract/ratings';
import type { Review, ReviewContent } from '@fullspin/contract/reviews';
import type { TagDescription } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';

import type { TagType } from '../api/baseApi';

/** The effect of an operation on the user's rating, as predicted when it was queued. */
export interface RatingChange {
  album: Album;
  previousStars: number | null;
  rating: Rating | null;
}

/** A write about one album, sent over HTTP. */
export type AlbumOperation =
  | {
      type: 'createLog';
      log: Log;
      ratingChange?: RatingChange;
      /** The server decides `log.isRelisten`, as the device may not hold the album's whole history. */
      isRelistenUnknown?: boolean;
    }
  | {
      type: 'updateLog';
      log: Log;
      previousLog: Log;
      changes: UpdateLogInput;
      ratingChange?: RatingChange;
    }
  | { type: 'deleteLog'; log: Log; ratingChange?: RatingChange }
  | { type: 'setRating'; ratingChange: RatingChange }
  | {
      type: 'updateReview';
      album: Album;
      review: Review;
      previousReview: Review;
    }
  | { type: 'deleteReview'; album: Album; review: Review }
  | { type: 'saveListenLater'; item: ListenLaterItem }
  | { type: 'setListenLaterNote'; item: ListenLaterItem }
  | { type: 'removeListenLater'; item: ListenLaterItem };

/** A stored write. It holds all that screens need to show it before the server has it. */
export type Operation =
  AlbumOperation | { type: 'sendMessage'; message: SendMessageInput };

export const isLogOperation = (operation: Operation): boolean =>
  'log' in operation;

export const getOperationAlbum = (operation: AlbumOperation): Album => {
  if ('log' in operation) {
    return operation.log.album;
  }
  if ('review' in operation) {
    return operation.album;
  }
  return 'item' in operation
    ? operation.item.album
    : operation.ratingChange.album;
};

/** Returns a key that is equal for operations that write the same record. */
export const getRecordKey = (operation: Operation): string => {
  if ('log' in operation) {
    return `log/${operation.log.id}`;
  }
  if ('review' in operation) {
    return `review/${operation.review.id}`;
  }
  if ('message' in operation) {
    return `message/${operation.message.id}`;
  }
  const recordType = 'item' in operation ? 'listenLater' : 'rating';
  return `${recordType}/${getOperationAlbum(operation).id}`;
};

export const toReviewContent = (review: Review | null): ReviewContent | null =>
  review && { body: review.body, hasSpoilers: review.hasSpoilers };

const toCreateLogInput = ({
  id,
  album,
  listenedOn,
  stars,
  isRelisten,
  review,
}: Log): CreateLogInput => ({
  id,
  albumId: album.id,
  listenedOn,
  stars,
  isRelisten,
  review: toReviewContent(review),
});

/** Adding a review uses its own route, which refuses to overwrite one written on another device. */
const getUpdateLogRequest = (
  { id: logId, review }: Log,
  changes: UpdateLogInput,
): AxiosRequestConfig =>
  !review && changes.review && Object.keys(changes).length === 1
    ? { method: 'POST', url: '/reviews', data: { logId, ...changes.review } }
    : { method: 'PATCH', url: `/logs/${logId}`, data: changes };

/** Every request is idempotent, so that a retry after a lost response changes nothing. */
export const getOperationRequest = (
  operation: AlbumOperation,
): AxiosRequestConfig => {
  const albumId = getOperationAlbum(operation).id;
  switch (operation.type) {
    case 'createLog':
      return {
        method: 'POST',
        url: '/logs',
        data: {
          ...toCreateLogInput(operation.log),
          ...(operation.isRelistenUnknown && { isRelisten: null }),
        },
      };
    case 'updateLog':
      return getUpdateLogRequest(operation.previousLog, operation.changes);
    case 'deleteLog':
      return { method: 'DELETE', url: `/logs/${operation.log.id}` };
    case 'setRating': {
      const { rating } = operation.ratingChange;
      const url = `/ratings/${albumId}`;
      return rating
        ? { method: 'PUT', url, data: { stars: rating.stars } }
        : { method: 'DELETE', url };
    }
    case 'updateReview': {
      const { id, body, hasSpoilers } = operation.review;
      return {
        method: 'PATCH',
        url: `/reviews/${id}`,
        data: { body, hasSpoilers },
      };
    }
    case 'deleteReview':
      return { method: 'DELETE', url: `/reviews/${operation.review.id}` };
    case 'saveListenLater':
    case 'setListenLaterNote': {
      const { note, addedAt } = operation.item;
      // A bookmark must not clear a note that was written on another device.
      const keepsNote = operation.type === 'saveListenLater' && note === null;
      return {
        method: 'PUT',
        url: `/listen-later/${albumId}`,
        data: keepsNote ? { addedAt } : { note, addedAt },
      };
    }
    case 'removeListenLater':
      return { method: 'DELETE', url: `/listen-later/${albumId}` };
  }
};

/** Returns the tags of the queries to refetch once `operation` has synced. */
export const getOperationTags = (
  operation: Operation,
): TagDescription<TagType>[] => {
  if ('item' in operation || 'message' in operation) {
    return [];
  }
  const id = getOperationAlbum(operation).id;
  const tags: TagDescription<TagType>[] = [
    { type: 'Album', id },
    { type: 'Reviews', id },
    'Ratings',
  ];
  return operation.type === 'setRating' ? tags : [...tags, 'Logs'];
};
