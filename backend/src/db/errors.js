import { DrizzleQueryError } from 'drizzle-orm';

// SQLSTATEs: number out of range, invalid date, date out of range, NUL character, invalid text representation.
const INVALID_VALUE_CODES = new Set(['22003', '22007', '22008', '22021', '22P02']);
// SQLSTATEs: connection exception, insufficient resources, operator intervention, missing or closed database, and
// the read-only transaction of a demoted primary.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08...|53...|57...|3D000|55000|25006)$/;
// SQLSTATEs: lock not available, deadlock, and query cancelled, as which PostgreSQL reports some lock timeouts.
const LOCK_CONFLICT_CODES = new Set(['55P03', '40P01', '57014']);
const SOCKET_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
// pg gives these errors no code.
const CONNECTION_MESSAGE_PATTERN = /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** Returns the pg error. Drizzle's wrapper has the query parameters in its message. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDataException(error) {
  return /^22...$/.test(unwrapQueryError(error).code);
}

export function isInvalidValueError(error) {
  return INVALID_VALUE_CODES.has(unwrapQueryError(error).code);
}

export function isConstraintViolation(error, constraintName) {
  return unwrapQueryError(error).constraint === constraintName;
}

/** The statement's transaction was rolled back, and can be repeated. */
export function isLockConflict(error) {
  return LOCK_CONFLICT_CODES.has(unwrapQueryError(error).code);
}

export function isDatabaseUnavailable(error) {
  const { code, message } = unwrapQueryError(error);
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    SOCKET_CODE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}
