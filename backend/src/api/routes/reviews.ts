import { uuidParamsSchema } from '@fullspin/contract/ids';
import {
  createReviewSchema,
  likeStateSchema,
  reviewSchema,
  updateReviewSchema,
} from '@fullspin/contract/reviews';

import { setReviewLike } from '../../services/reviews/likes';
import {
  createReview,
  deleteReview,
  updateReview,
} from '../../services/reviews/reviewEdits';
import { NO_CONTENT_RESPONSE } from '../responses';
import type { RouteRegistrar } from '../types';

export const registerReviewRoutes: RouteRegistrar = (server, context) => {
  const { db } = context;

  server.post(
    '/reviews',
    {
      schema: {
        summary: 'Add a review to a log',
        body: createReviewSchema,
        response: { 200: reviewSchema },
      },
    },
    ({ caller, body }) => createReview(db, caller.userId, body),
  );

  server.patch(
    '/reviews/:id',
    {
      schema: {
        summary: 'Edit a review',
        params: uuidParamsSchema,
        body: updateReviewSchema,
        response: { 200: reviewSchema },
      },
    },
    ({ caller, params, body }) =>
      updateReview(db, caller.userId, params.id, body),
  );

  server.delete(
    '/reviews/:id',
    {
      schema: {
        summary: 'Delete a review and keep its log',
        params: uuidParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteReview(db, caller.userId, params.id);
      reply.code(204);
    },
  );

  server.put(
    '/reviews/:id/like',
    {
      schema: {
        summary: 'Like a review',
        params: uuidParamsSchema,
        response: { 200: likeStateSchema },
      },
    },
    ({ caller, params }) =>
      setReviewLike(context, caller.userId, params.id, true),
  );

  server.delete(
    '/reviews/:id/like',
    {
      schema: {
        summary: 'Remove my like',
        params: uuidParamsSchema,
        response: { 200: likeStateSchema },
      },
    },
    ({ caller, params }) =>
      setReviewLike(context, caller.userId, params.id, false),
  );
};
