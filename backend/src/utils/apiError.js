import createHttpError from 'http-errors';

/**
 * Creates an error that the error handler sends as `{ code, message }`.
 *
 * @param {number} status
 * @param {string} code
 * @param {string} message Names the parameter and its value, except for ID numbers, passwords and tokens.
 * @param {{ retryAfterSeconds?: number, cause?: Error }} [properties]
 */
export function createApiError(status, code, message, properties) {
  return createHttpError(status, message, { ...properties, apiCode: code });
}

export function createNotFoundError(parameterName, value) {
  return createApiError(404, 'not_found', `${parameterName} ${value} was not found`);
}

export function createInvalidRequestError(message) {
  return createApiError(400, 'invalid_request', message);
}
