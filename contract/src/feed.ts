import { z } from 'zod';

import { timestampSchema } from './dates';
import { listSummarySchema } from './lists';
import { logSchema } from './logs';
import { userSchema } from './profiles';

const activitySchema = z.object({
  id: z.string(),
  actor: userSchema,
  createdAt: timestampSchema,
});

const logActivitySchema = activitySchema.extend({
  /** `review` if the log has a review. */
  type: z.enum(['log', 'review']),
  log: logSchema,
  /** True if the viewer likes the log's review. */
  isLiked: z.boolean(),
});
export type LogActivity = z.infer<typeof logActivitySchema>;

const listActivitySchema = activitySchema.extend({
  type: z.enum(['tierlist', 'ranking']),
  list: listSummarySchema,
});

export const feedItemSchema = z.discriminatedUnion('type', [
  logActivitySchema,
  listActivitySchema,
]);
export type FeedItem = z.infer<typeof feedItemSchema>;
