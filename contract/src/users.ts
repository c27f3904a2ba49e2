import { z } from 'zod';

import { albumSchema } from './albums';
import { followListUserSchema } from './follows';
import { genreSchema } from './genres';

/** A profile as one viewer sees it. */
export const userProfileSchema = followListUserSchema.extend({
  /** Distinct albums that the user has logged or rated. */
  albumCount: z.number(),
  followerCount: z.number(),
  followingCount: z.number(),
  /** 0 unless the viewer is the owner. */
  followRequestCount: z.number(),
  followsViewer: z.boolean(),
  /** True if a moderator hid the bio and the avatar, and the viewer is the owner. */
  isHidden: z.boolean(),
  /** False for a private account that has not approved the viewer. The fields below are then empty. */
  isContentVisible: z.boolean(),
  bio: z.string(),
  favouriteGenres: z.array(genreSchema),
  pinnedAlbums: z.array(albumSchema),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const suggestedUserSchema = followListUserSchema.extend({
  /** The favourite genres that this user and the viewer have in common. */
  sharedGenres: z.array(genreSchema),
});
export type SuggestedUser = z.infer<typeof suggestedUserSchema>;
