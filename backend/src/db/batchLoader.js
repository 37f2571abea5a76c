import DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';

const MAX_BATCH_SIZE = 2000;

/** The condition of a statement for `createBatchLoader`. */
export const isInBatch = (keyColumn) => sql`${keyColumn} = any(${sql.placeholder('batchKeys')})`;

/**
 * Returns a function that resolves to the row of `statement` whose `keyName` is the given key, or to undefined. The
 * calls of one event loop iteration share one query, so a key that PostgreSQL rejects fails them all. Nothing is cached.
 */
export function createBatchLoader(statement, keyName) {
  async function loadRows(batchKeys) {
    const rows = await statement.execute({ batchKeys });
    const rowsByKey = new Map(rows.map((row) => [row[keyName], row]));
    return batchKeys.map((key) => rowsByKey.get(key));
  }

  const loader = new DataLoader(loadRows, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}
