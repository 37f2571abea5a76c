import { parseTimestamp } from '../records/dateFields.js';
import { createInvalidRequestError } from '../utils/apiError.js';

/** Without `text`, returns a time before every record. */
export function parseSince(text) {
  try {
    return new Date(text === undefined ? 0 : parseTimestamp(text.trim()));
  } catch (error) {
    throw createInvalidRequestError(`since: ${error.message}; received "${text}"`);
  }
}
