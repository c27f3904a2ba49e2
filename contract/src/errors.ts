import { z } from 'zod';

/** HTTP status by error code. The app translates the code; `message` is for developers. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  invalid_cursor: 400,
  invalid_image: 400,
  invalid_file: 400,
  empty_file: 400,
  missing_columns: 400,
  invalid_export: 400,
  unsupported_export_version: 400,
  confirmation_mismatch: 400,
  reauthentication_failed: 400,
  unauthenticated: 401,
  invalid_code: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  forbidden: 403,
  profile_required: 403,
  follow_required: 403,
  thread_frozen: 403,
  account_suspended: 403,
  account_deleting: 403,
  not_found: 404,
  conflict: 409,
  handle_taken: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
  storage_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    /** Validation message by dotted field path, such as `review.body`. */
    fields: z.record(z.string(), z.string()).optional(),
    status: z.enum(['suspended', 'deleting']).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorBody = ErrorResponse['error'];

const FIELD_ERROR_MESSAGES = {
  required: 'must not be empty',
  too_short: 'must have at least {limit} characters',
  too_long: 'must have at most {limit} characters',
  too_few: 'must have at least {limit} items',
  too_many: 'must have at most {limit} items',
  duplicate_items: 'must not contain duplicates',
  invalid_characters: 'must not contain NUL or a lone surrogate',
  invalid_email: 'must be an e-mail address',
  invalid_sign_in_code: 'must be 6 digits',
  invalid_handle: 'must be 3 to 20 characters from a-z, 0-9 and _',
  invalid_date: 'must be an existing date in YYYY-MM-DD format',
  date_too_early: 'must not be before 1900-01-01',
  date_in_future: 'must not be in the future',
  invalid_year: 'must be a year from 1880 to next year',
} as const;

export type FieldErrorCode = keyof typeof FIELD_ERROR_MESSAGES;

/** The `params` of a zod issue raised with `createFieldError`. Forms translate these. */
export interface FieldErrorParams {
  code: FieldErrorCode;
  limit?: number;
}

/** Builds `refine` options: a message for the API response and `params` for the app's forms. */
export const createFieldError = (
  code: FieldErrorCode,
  limit?: number,
): { error: string; params: FieldErrorParams; abort: true } => ({
  error: FIELD_ERROR_MESSAGES[code].replace('{limit}', String(limit)),
  params: { code, limit },
  abort: true,
});
