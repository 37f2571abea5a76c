import { createInvalidRequestError } from './apiError.js';

// Keyset pagination for lists that are ordered by (timestamp, key), descending.

export const PAGE_SIZE = 20;

const FIRST_PAGE_CURSOR = { cursorTimestamp: 'infinity', cursorKey: '' };
const CURSOR_PATTERN = /^(?<cursorTimestamp>\d{4}-\d\d-\d\dT[\d:.]{12}Z) (?<cursorKey>.+)$/s;

/** Returns the named groups of `pattern` in the base64url text `cursor`. */
export function parseCursor(cursor, pattern) {
  const match = pattern.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) {
    throw createInvalidRequestError(`cursor "${cursor}" is malformed; expected the nextCursor of the previous page`);
  }
  return match.groups;
}

/** @returns {{ cursorTimestamp: string, cursorKey: string }} The exclusive upper bound of the page. */
export function decodeCursor(cursor) {
  return cursor === undefined ? FIRST_PAGE_CURSOR : parseCursor(cursor, CURSOR_PATTERN);
}

/**
 * @param {object[]} rows The result of a query with the limit PAGE_SIZE + 1.
 * @param {(row: object) => [Date, string]} getSortKey
 */
export function createPage(rows, getSortKey) {
  if (rows.length <= PAGE_SIZE) {
    return { items: rows, nextCursor: null };
  }
  const items = rows.slice(0, PAGE_SIZE);
  const [timestamp, key] = getSortKey(items.at(-1));
  return { items, nextCursor: Buffer.from(`${timestamp.toISOString()} ${key}`).toString('base64url') };
}
