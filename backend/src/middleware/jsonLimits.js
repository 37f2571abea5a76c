import { createApiError, createInvalidRequestError } from '../utils/apiError.js';

const MAX_DEPTH = 16;
// A feed batch has up to 1,000 items.
const MAX_VALUE_COUNT = 100_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACKET, OPEN_BRACE, CLOSE_BRACKET, CLOSE_BRACE] = Buffer.from('"\\,[{]}');

/** Checks the bytes before they are parsed: JSON.parse has no limits, and needs over 256 MB for 10 MB of brackets. */
export function assertWithinJsonLimits(bytes) {
  let depth = 0;
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (isInString) {
      index += byte === BACKSLASH ? 1 : 0;
    } else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) {
      depth += 1;
      valueCount += 1;
    } else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) {
      depth -= 1;
    } else if (byte === COMMA) {
      valueCount += 1;
    }

    if (depth > MAX_DEPTH) {
      throw createInvalidRequestError(`The request body is nested more than ${MAX_DEPTH} levels deep`);
    }
    if (valueCount > MAX_VALUE_COUNT) {
      throw createApiError(413, 'payload_too_large', `The request body has more than ${MAX_VALUE_COUNT} values`);
    }
  }
}
