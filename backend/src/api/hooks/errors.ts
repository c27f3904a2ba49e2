import { ERROR_STATUSES } from '@fullspin/contract/errors';
import { LIMITS } from '@fullspin/contract/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import {
  AppError,
  createNotFoundError,
  createValidationError,
} from '../../core/errors';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../../db/errors';

const convertValidationError = ({
  validation = [],
  validationContext = 'body',
}: Partial<FastifyError>): AppError => {
  // A malformed id in the path identifies no resource.
  if (validationContext === 'params') {
    return createNotFoundError('Resource');
  }
  return createValidationError(
    Object.fromEntries(
      validation.map(({ instancePath, message = 'is invalid' }) => [
        instancePath.slice(1).replaceAll('/', '.') || validationContext,
        message,
      ]),
    ),
  );
};

export const convertToAppError = (
  error: Error & Partial<FastifyError>,
): AppError => {
  if (error instanceof AppError) {
    return error;
  }
  if (error.validation) {
    return convertValidationError(error);
  }
  if (error.statusCode === 413) {
    return new AppError(
      'payload_too_large',
      `A JSON body must be at most ${LIMITS.jsonBodyMaxBytes / 1024} KB`,
    );
  }
  if (error.statusCode === 415) {
    return new AppError(
      'unsupported_media_type',
      'Content-Type must be application/json',
    );
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new AppError('validation_failed', error.message);
  }
  if (isForeignKeyViolation(error)) {
    return createNotFoundError('Referenced resource');
  }
  if (isDatabaseUnavailable(error)) {
    return new AppError('database_unavailable', 'The database is unavailable');
  }
  return new AppError('internal_error', 'Internal server error');
};

/** Sends any thrown error as `{ error: { code, message, fields?, status? } }`. */
export const handleError = (
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const appError = convertToAppError(error);
  const statusCode = ERROR_STATUSES[appError.code];
  if (statusCode >= 500) {
    request.log.error({ err: error, req: request }, 'Request failed');
  }
  if (appError.details.retryAfterSeconds) {
    reply.header('retry-after', appError.details.retryAfterSeconds);
  }
  reply
    .code(statusCode)
    .header('x-request-id', request.id)
    .send({ error: appError.toErrorBody() });
};
