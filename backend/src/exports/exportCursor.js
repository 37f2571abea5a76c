import { parseCursor } from '../utils/pagination.js';

const CURSOR_PATTERN = /^(?<since>-?\d{1,13}) (?<nextSince>-?\d{1,13}) (?<afterKey>.+)$/s;

/** @param {import('./readExportPage.js').ExportPosition} position */
export function encodeExportCursor({ since, nextSince, afterKey }) {
  return Buffer.from(`${since.getTime()} ${nextSince.getTime()} ${afterKey}`).toString('base64url');
}

export function decodeExportCursor(cursor) {
  const { since, nextSince, afterKey } = parseCursor(cursor, CURSOR_PATTERN);
  return { since: new Date(Number(since)), nextSince: new Date(Number(nextSince)), afterKey };
}
