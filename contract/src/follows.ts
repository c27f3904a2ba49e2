import { z } from 'zod';

import { uuidSchema } from './ids';
import { userSchema } from './profiles';

/** The viewer's follow of another user. `pending` awaits a private account's approval. */
const followStateSchema = z.enum(['none', 'pending', 'active']);
export type FollowState = z.infer<typeof followStateSchema>;

export const FOLLOW_DIRECTIONS = ['followers', 'following'] as const;
export type FollowDirection = (typeof FOLLOW_DIRECTIONS)[number];

/** The body of `POST /follows` and `POST /blocks`. */
export const targetUserSchema = z.object({ userId: uuidSchema });

export const followSchema = z.object({ state: followStateSchema });
export type Follow = z.infer<typeof followSchema>;

export const followListUserSchema = userSchema.extend({
  isPrivate: z.boolean(),
  followState: followStateSchema,
});
export type FollowListUser = z.infer<typeof followListUserSchema>;

export const commonFriendSchema = followListUserSchema.extend({
  /** How many of the viewer's followees follow this user. */
  commonFriendCount: z.number(),
});
export type CommonFriend = z.infer<typeof commonFriendSchema>;
