import pg from 'pg';

// SQLSTATE classes: connection exception, invalid authorization, invalid catalog name, insufficient
// resources and operator intervention. 25006 is a write to a standby, as during a failover.
const UNAVAILABLE_SQLSTATE = /^(08|28|3D|53|57|25006)/;
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
// pg raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isConstraintViolation = (
  error: unknown,
  constraintName: string,
): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraintName;

export const isForeignKeyViolation = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.code === '23503';

export const isDatabaseUnavailable = (error: NodeJS.ErrnoException): boolean =>
  error instanceof pg.DatabaseError
    ? UNAVAILABLE_SQLSTATE.test(error.code ?? '')
    : CONNECTION_SYSCALLS.includes(error.syscall ?? '') ||
      SOCKET_ERROR_CODES.includes(error.code ?? '') ||
      CONNECTION_ERROR_MESSAGE.test(error.message);
