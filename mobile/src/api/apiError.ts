import { type ErrorCode, errorResponseSchema } from '@fullspin/contract/errors';
import { isAxiosError } from 'axios';

/** A failed request in serializable form. */
export interface ApiError {
  code: ErrorCode | 'network' | 'timeout' | 'unknown';
  /** The HTTP status, if a response arrived. */
  status?: number;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  !('message' in error);

export const toApiError = (error: unknown): ApiError => {
  if (!isAxiosError(error)) {
    return isApiError(error) ? error : { code: 'unknown' };
  }
  if (!error.response) {
    return {
      code: TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'network',
    };
  }
  const { status, data, headers } = error.response;
  const body = errorResponseSchema.safeParse(data).data?.error;
  // A response without the error envelope comes from a proxy or a captive portal, not from the API.
  if (!body) {
    return { code: status === 413 ? 'payload_too_large' : 'network', status };
  }
  return {
    code: body.code,
    status,
    fields: body.fields,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
};

export const isUnreachableError = ({ code }: ApiError): boolean =>
  code === 'network' || code === 'timeout' || code === 'database_unavailable';

/** True if the resource no longer exists or is no longer visible, so a cached copy must not show. */
export const isAccessError = ({ code }: ApiError): boolean =>
  code === 'not_found' || code === 'forbidden';
