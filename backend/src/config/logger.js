import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';
import { isDataException } from '../db/errors.js';

const BUFFER_OPTIONS = { minLength: 8192, maxLength: 16 * 1024 * 1024, periodicFlush: 250 };

function getSafeMessage(error) {
  if (error instanceof DrizzleQueryError) {
    return `Failed query: ${error.query}`;
  }
  // PostgreSQL quotes the rejected value in the message of a data exception.
  return isDataException(error) ? 'data exception' : error.message;
}

/** Copies an allowlist of properties: errors also carry query parameters, request bodies and API keys. */
function serializeError(error) {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: error.code,
    message: getSafeMessage(error),
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause && serializeError(error.cause),
  };
}

/**
 * Writes to the standard output in batches, four times a second and at exit. If nothing reads the output, it drops the
 * lines beyond `maxLength` bytes and does not block the process.
 */
export function createBufferedDestination() {
  return pino.destination({ sync: false, ...BUFFER_OPTIONS });
}

/** Log an error as `logger.error({ error }, 'message')`. */
export function createLogger({ level, destination }) {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError, err: serializeError } }, destination);
}
