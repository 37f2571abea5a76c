import express from 'express';
import { assertWithinJsonLimits } from './jsonLimits.js';

// PostgreSQL cannot store a NUL character.
function rejectNulCharacter(key, value) {
  if (typeof value === 'string' && value.includes('\0')) {
    throw new SyntaxError(`${key} contains a NUL character`);
  }
  return value;
}

// The payment gateway signs the raw bytes.
function storeRawBody(request, response, rawBody) {
  request.rawBody = rawBody;
}

export const parseJsonBody = express.json({ limit: '100kb', reviver: rejectNulCharacter, verify: storeRawBody });

export const parseRecordBatchBody = express.json({
  limit: '10mb',
  verify: (request, response, rawBody) => assertWithinJsonLimits(rawBody),
});
