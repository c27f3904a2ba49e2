import { z } from 'zod';

import { dateSchema, timestampSchema } from './dates';
import { catalogueIdSchema } from './ids';
import { pageQuerySchema } from './pages';

export const SCORE_SCALES = [5, 10, 100] as const;
export type ScoreScale = (typeof SCORE_SCALES)[number];

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const importFormatSchema = z.enum([
  'fullspin',
  'rateyourmusic',
  'albumoftheyear',
  'spreadsheet',
]);
export type ImportFormat = z.infer<typeof importFormatSchema>;

const importOptionsSchema = z.object({
  /** The scale of the scores that do not state their own. */
  scale: z.literal(SCORE_SCALES),
  /** Applies only to dates that are valid in both orders. */
  dateOrder: z.enum(DATE_ORDERS),
  countsRatingDatesAsListens: z.boolean(),
  /** A bare row has no score, date or review. */
  savesBareRowsForLater: z.boolean(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** An absent field keeps the preview's value. */
export const importOptionChangesSchema = importOptionsSchema.partial();
export type ImportOptionChanges = z.infer<typeof importOptionChangesSchema>;

/** What is known about the file, whatever the options. */
const importFileSchema = z.object({
  format: importFormatSchema,
  rowCount: z.number(),
  ignoredColumnNames: z.array(z.string()),
  /** The options that the file does not settle. */
  questions: z.array(importOptionsSchema.keyof()),
  /** The first date cell that is valid in both orders, with both readings. */
  ambiguousDate: z
    .object({
      text: z.string(),
      readings: z.record(z.enum(DATE_ORDERS), dateSchema),
    })
    .nullable(),
});
export type ImportFile = z.infer<typeof importFileSchema>;

const refusalReasonSchema = z.enum([
  'missing_artist',
  'missing_title',
  'name_too_long',
  'invalid_characters',
  'invalid_date',
  'date_too_early',
  'date_in_future',
  'invalid_score',
  'score_above_scale',
  'review_too_long',
  'note_too_long',
  'unclosed_quote',
  'extra_cells',
  'bare_row',
  'invalid_record',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

const rowNoticeSchema = z.enum([
  'rows_disagree',
  'rating_kept',
  'review_split',
]);
export type RowNotice = z.infer<typeof rowNoticeSchema>;

const rowLabelSchema = z.object({
  /** Zero-based, among the file's non-empty rows. */
  rowIndex: z.number(),
  /** Null for a record of Fullspin's JSON file. */
  lineNumber: z.number().nullable(),
  artistName: z.string(),
  title: z.string(),
});
export type RowLabel = z.infer<typeof rowLabelSchema>;

/** A row that was refused, or imported with notices. */
export const reportedRowSchema = rowLabelSchema.extend({
  reason: refusalReasonSchema.nullable(),
  /** The cell that `reason` refers to. */
  refusedValue: z.string().nullable(),
  notices: z.array(rowNoticeSchema),
  stars: z.number().nullable(),
  /** The album's rating after the import. */
  finalStars: z.number().nullable(),
});
export type ReportedRow = z.infer<typeof reportedRowSchema>;

const sampleRowSchema = rowLabelSchema.extend({
  year: z.number().nullable(),
  listenedOn: dateSchema.nullable(),
  stars: z.number().nullable(),
  reviewExcerpt: z.string().nullable(),
  isListenLater: z.boolean(),
});
export type SampleRow = z.infer<typeof sampleRowSchema>;

const entryCountsSchema = z.object({
  logCount: z.number(),
  ratingCount: z.number(),
  reviewCount: z.number(),
  listenLaterCount: z.number(),
});
export type EntryCounts = z.infer<typeof entryCountsSchema>;

/** The lowest and highest score, as written in the file, that become `stars`. */
const scoreRangeSchema = z.object({
  stars: z.number(),
  minScore: z.string(),
  maxScore: z.string(),
  rowCount: z.number(),
});
export type ScoreRange = z.infer<typeof scoreRangeSchema>;

/** The counts are of the file's entries, including any that the account already has. */
const importPreviewSchema = entryCountsSchema.extend({
  refusedRowCount: z.number(),
  sampleRows: z.array(sampleRowSchema),
  sampleRefusedRows: z.array(reportedRowSchema),
  scoreRanges: z.array(scoreRangeSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** The entry counts are of what was added. The imported, unchanged and refused rows sum to `rowCount`. */
const importResultSchema = entryCountsSchema.extend({
  importedRowCount: z.number(),
  unchangedRowCount: z.number(),
  refusedRowCount: z.number(),
  noticeRowCount: z.number(),
  unmatchedAlbumCount: z.number(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const historyImportSchema = importFileSchema.extend({
  id: z.string(),
  state: z.enum(['preview', 'running', 'done', 'failed']),
  fileName: z.string(),
  options: importOptionsSchema,
  preview: importPreviewSchema,
  processedRowCount: z.number(),
  /** Null until `state` is `done`. */
  result: importResultSchema.nullable(),
  createdAt: timestampSchema,
});
export type HistoryImport = z.infer<typeof historyImportSchema>;

export const reportedRowsQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['refused', 'notices']).default('refused'),
});
export type ReportedRowsQuery = z.infer<typeof reportedRowsQuerySchema>;

export const moveEntriesSchema = z.object({
  sourceAlbumId: catalogueIdSchema,
  targetAlbumId: catalogueIdSchema,
});
export type MoveEntriesInput = z.infer<typeof moveEntriesSchema>;
