import { and, gt, gte, sql } from 'drizzle-orm';

/**
 * @typedef {object} ExportPosition
 * @property {Date} since
 * @property {Date} nextSince Fixed before the first page, so that the next export has whatever changes during this one.
 * @property {string} [afterKey] The last key of the previous page.
 */

export const EXPORT_PAGE_SIZE = 1000;
// Covers the rounding of updatedAt, and the moment between a transaction's start and its entry in pg_stat_activity.
const OVERLAP_MS = 5000;

/**
 * A row's `updatedAt` is the start of the transaction that wrote it, however much later that commits. So the next export
 * must begin at the start of the oldest open transaction.
 */
async function computeNextSince(database, since) {
  const [{ oldestStart, hasHiddenWriter }] = await database
    .select({
      oldestStart: sql`least(now(), min(xact_start))`.mapWith((timestamp) => new Date(timestamp)),
      // PostgreSQL hides the start of another role's transaction, but not its ID.
      hasHiddenWriter: sql`bool_or(xact_start is null and backend_xid is not null)`,
    })
    .from(sql`pg_stat_activity`)
    // Autovacuum has no role.
    .where(sql`datname = current_database() and usesysid is not null`);
  return hasHiddenWriter ? since : new Date(oldestStart - OVERLAP_MS);
}

/** @returns {Promise<ExportPosition>} The position of the first page. */
export async function startExport(database, since) {
  return { since, nextSince: await computeNextSince(database, since) };
}

/** Pages are in key order, not time order, because all the rows of an import have the same `updatedAt`. */
async function selectChangedKeys(database, { table, key, updatedAt }, { since, afterKey }) {
  const rows = await database
    .selectDistinct({ key })
    .from(table)
    .where(and(gte(updatedAt, since), afterKey && gt(key, afterKey)))
    .orderBy(key)
    .limit(EXPORT_PAGE_SIZE);
  return rows.map((row) => row.key);
}

/**
 * @param {import('./types/index.js').ExportType} exportType
 * @param {ExportPosition} position
 * @returns {Promise<{ rows: object[], nextPosition: ExportPosition | null }>}
 */
export async function readExportPage(database, exportType, position) {
  const keys = await selectChangedKeys(database, exportType.changeSource, position);
  return {
    rows: await exportType.selectRows(database, keys),
    nextPosition: keys.length === EXPORT_PAGE_SIZE ? { ...position, afterKey: keys.at(-1) } : null,
  };
}
