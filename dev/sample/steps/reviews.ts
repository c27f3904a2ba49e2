import { randomUUID } from 'node:crypto';

import { createLog } from '@fullspin/backend/services/logs/createLog';
import { setReviewLike } from '@fullspin/backend/services/reviews/likes';

import { hashToFraction } from '../hashToFraction';
import { SAMPLE_MEMBERS, type SampleHandle } from '../members';
import { SAMPLE_REVIEWS, type SampleReview } from '../reviews';
import type { SampleStep } from '../types';

const LIKE_PROBABILITY = 0.35;

const PUBLIC_HANDLES = SAMPLE_MEMBERS.filter(
  ({ isPrivate, status }) => !isPrivate && status !== 'suspended',
).map(({ handle }) => handle);

const getLikerHandles = (review: SampleReview): SampleHandle[] =>
  PUBLIC_HANDLES.includes(review.handle)
    ? PUBLIC_HANDLES.filter(
        handle =>
          handle !== review.handle &&
          hashToFraction('like', handle, review.body) < LIKE_PROBABILITY,
      )
    : [];

export const addReviews: SampleStep = ({
  context,
  userIds,
  getAlbum,
  scheduleEvent,
}) => {
  for (const review of SAMPLE_REVIEWS) {
    const album = getAlbum(review.artistName, review.title);
    scheduleEvent(review.daysAgo, async date => {
      const log = await createLog(context.db, userIds[review.handle], {
        id: randomUUID(),
        albumId: album.id,
        listenedOn: date.toISOString().slice(0, 10),
        stars: review.stars,
        review: { body: review.body, hasSpoilers: review.hasSpoilers },
      });
      for (const handle of getLikerHandles(review)) {
        await setReviewLike(context, userIds[handle], log.review!.id, true);
      }
    });
  }
};
