import type { ErrorBody, ErrorCode } from '@fullspin/contract/errors';

interface AppErrorDetails extends Pick<ErrorBody, 'fields' | 'status'> {
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** An expected failure. Its code, message, fields and status are sent to the client. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: AppErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
  }

  toErrorBody(): ErrorBody {
    const { fields, status } = this.details;
    return { code: this.code, message: this.message, fields, status };
  }
}

/** Also used for a resource that exists but is not visible to the viewer. */
export const createNotFoundError = (resourceName: string): AppError =>
  new AppError('not_found', `${resourceName} not found`);

export const createValidationError = (
  fields: Record<string, string>,
): AppError =>
  new AppError(
    'validation_failed',
    Object.entries(fields)
      .map(([path, message]) => `${path}: ${message}`)
      .join('; '),
    { fields },
  );
