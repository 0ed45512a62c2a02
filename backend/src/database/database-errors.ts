import { DrizzleQueryError } from 'drizzle-orm';
import type { DatabaseError } from 'pg';

const DEADLOCK_SQLSTATE = '40P01';
// SQLSTATEs for a failed connection, exhausted resources and a shutdown, then socket error codes.
const UNAVAILABLE_CODE =
  /^(08...|53...|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/;
// node-postgres gives its own connection errors no code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Query read timeout|Cannot use a pool after)|is not queryable$/;

function getDriverError(error: unknown): Partial<DatabaseError> {
  return Object(error instanceof DrizzleQueryError ? error.cause : error);
}

export function isDeadlock(error: unknown): boolean {
  return getDriverError(error).code === DEADLOCK_SQLSTATE;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return getDriverError(error).constraint === constraintName;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const { code = '', message = '', severity } = getDriverError(error);
  // FATAL is the severity of any error with which PostgreSQL refuses or ends a connection.
  return severity === 'FATAL' || UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
}
