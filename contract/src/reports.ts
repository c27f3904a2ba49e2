import { z } from 'zod';

import { timestampSchema } from './dates';
import { uuidSchema } from './ids';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const REPORT_REASONS = ['spam', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const targetTypeSchema = z.enum([
  'review',
  'message',
  'profile',
  'list',
]);
export type TargetType = z.infer<typeof targetTypeSchema>;

export const createReportSchema = z.object({
  targetType: targetTypeSchema,
  targetId: uuidSchema,
  reason: z.enum(REPORT_REASONS),
  note: createTextSchema(0, LIMITS.reportNoteMaxLength).default(''),
});
export type CreateReportInput = z.infer<typeof createReportSchema>;

export const reportSchema = z.object({
  id: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  state: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
