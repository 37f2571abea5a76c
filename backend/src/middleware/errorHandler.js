import { isDatabaseUnavailable, isInvalidValueError, isLockConflict } from '../db/errors.js';
import { createApiError, createInvalidRequestError, createNotFoundError } from '../utils/apiError.js';
import { OverloadError } from '../utils/boundedQueue.js';

const CODES_BY_STATUS = { 401: 'unauthorized', 404: 'not_found', 413: 'payload_too_large' };
const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

function createUnavailableError(message) {
  return createApiError(503, 'service_unavailable', message, { retryAfterSeconds: UNAVAILABLE_RETRY_AFTER_SECONDS });
}

function convertToApiError(error) {
  if (error.apiCode) {
    return error;
  }
  if (error.type === 'entity.parse.failed') {
    // The parser's own message quotes the body, which can hold a password.
    return createInvalidRequestError('The request body is not valid JSON, or contains a NUL character');
  }
  if (error.status >= 400 && error.status < 500) {
    return createApiError(error.status, CODES_BY_STATUS[error.status] ?? 'invalid_request', error.message);
  }
  if (isInvalidValueError(error)) {
    return createInvalidRequestError('A parameter is out of range, malformed or contains a NUL character');
  }
  if (error instanceof OverloadError) {
    return createUnavailableError(error.message);
  }
  if (isLockConflict(error)) {
    return createUnavailableError('The request timed out, usually on a record that an import has locked');
  }
  if (isDatabaseUnavailable(error)) {
    return createUnavailableError('The database is unavailable');
  }
  return createApiError(500, 'internal_error', 'Internal server error');
}

export function rejectUnknownRoute(request) {
  throw createNotFoundError('path', request.path);
}

export function createErrorHandler(logger) {
  return function handleError(error, request, response, _next) {
    const { status, apiCode, message, retryAfterSeconds } = convertToApiError(error);
    if (status >= 500) {
      logger.error({ error, method: request.method, route: request.route?.path }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', retryAfterSeconds);
    }
    response.status(status).json({ code: apiCode, message });
  };
}
