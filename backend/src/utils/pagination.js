import { createInvalidRequestError } from './apiError.js';

// Keyset pagination for lists that are ordered by (timestamp, key), descending.

export const PAGE_SIZE = 20;

const FIRST_PAGE_CURSOR = { cursorTimestamp: 'infinity', cursorKey: '' };
const CURSOR_PATTERN = /^(?<cursorTimestamp>\d{4}-\d\d-\d\dT[\d:.]{12}Z) (?<cursorKey>.+)$/s;

/** @returns {{ cursorTimestamp: string, cursorKey: string }} The exclusive upper bound of the page. */
export function decodeCursor(cursor) {
  if (cursor === undefined) {
    return FIRST_PAGE_CURSOR;
  }
  const match = CURSOR_PATTERN.exec(Buffer.from(cursor, 'base64url').toString());
  if (!match) {
    throw createInvalidRequestError(`cursor "${cursor}" is malformed; expected the nextCursor of the previous page`);
  }
  return match.groups;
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
