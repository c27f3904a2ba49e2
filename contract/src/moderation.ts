import { z } from 'zod';

import { userSchema } from './profiles';
import { reportSchema, targetTypeSchema } from './reports';

const targetContentSchema = z.object({
  /** The album of a review, or the title of a list. */
  title: z.string().nullable(),
  /** The text of a review or message, a bio, or a list with one line per tier or ranked album. */
  body: z.string(),
  isHidden: z.boolean(),
});
export type TargetContent = z.infer<typeof targetContentSchema>;

/** Reported content as a moderator sees it. */
const moderationTargetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: z.string(),
  author: userSchema,
  isAuthorSuspended: z.boolean(),
  /** Null if the author has deleted the content or made it a draft. */
  content: targetContentSchema.nullable(),
});
export type ModerationTarget = z.infer<typeof moderationTargetSchema>;

export const openReportSchema = reportSchema.extend({
  ...moderationTargetSchema.shape,
  reporterHandle: z.string(),
});
export type OpenReport = z.infer<typeof openReportSchema>;

export const hiddenTargetSchema = moderationTargetSchema.extend({
  id: z.string(),
});
export type HiddenTarget = z.infer<typeof hiddenTargetSchema>;

/** With both fields false, the report is dismissed. */
export const resolutionSchema = z.object({
  hideContent: z.boolean(),
  suspendAuthor: z.boolean(),
});
export type Resolution = z.infer<typeof resolutionSchema>;
