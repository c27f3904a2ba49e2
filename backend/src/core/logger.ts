import { type DestinationStream, type Level, type Logger, pino } from 'pino';

export type { Logger };

// Fields are allow-listed: a pg error's `detail` and a URL's query can contain user text.
const serializeError = (error: NodeJS.ErrnoException): object => ({
  type: error.name,
  code: error.code,
  stack: error.stack,
  cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
});

const removeQuery = (url: string): string => url.replace(/\?.*/, '');

const serializeRequest = (request: {
  method: string;
  url: string;
}): object => ({
  method: request.method,
  path: removeQuery(request.url),
});

export const createLogger = (
  level: Level | 'silent',
  destination?: DestinationStream,
): Logger =>
  pino(
    {
      level,
      serializers: {
        err: serializeError,
        req: serializeRequest,
        path: removeQuery,
      },
    },
    destination,
  );
