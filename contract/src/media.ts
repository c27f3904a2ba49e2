import { z } from 'zod';

/** Edge length in pixels of each stored cover size. */
export const COVER_SIZES = { list: 480, story: 1080 } as const;
export type CoverSize = keyof typeof COVER_SIZES;

export const uploadedAvatarSchema = z.object({ avatarKey: z.string() });
export type UploadedAvatar = z.infer<typeof uploadedAvatarSchema>;

export const getAvatarStorageKey = (avatarKey: string): string =>
  `avatars/${avatarKey}.jpg`;

export const getCoverStorageKey = (coverKey: string, size: CoverSize): string =>
  `covers/${coverKey}-${size}.jpg`;

/** Returns the path that serves `storageKey`, relative to the API's base URL. */
export const getMediaUrl = (storageKey: string): string =>
  `/media/${storageKey}`;

/** Converts an album's list-size `coverUrl` to its story-size path. */
export const getStoryCoverUrl = (coverUrl: string): string =>
  coverUrl.replace(/-list\.jpg$/, '-story.jpg');
