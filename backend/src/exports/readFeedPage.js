import { decodeExportCursor, encodeExportCursor } from './exportCursor.js';
import { parseSince } from './parseSince.js';
import { readExportPage, startExport } from './readExportPage.js';

/** Starts an export at `since`, or continues it at `cursor`. Only the last page has a `nextSince`. */
export async function readFeedPage(database, exportType, { since, cursor }) {
  const position = cursor ? decodeExportCursor(cursor) : await startExport(database, parseSince(since));
  const { rows, nextPosition } = await readExportPage(database, exportType, position);
  return nextPosition
    ? { items: rows, nextCursor: encodeExportCursor(nextPosition), nextSince: null }
    : { items: rows, nextCursor: null, nextSince: position.nextSince };
}
