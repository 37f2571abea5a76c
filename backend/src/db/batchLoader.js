import DataLoader from 'dataloader';
import { inArrayPlaceholder } from './placeholders.js';

const MAX_BATCH_SIZE = 2000;

/** The condition of a statement for `createBatchLoader`. */
export const isInBatch = (keyColumn) => inArrayPlaceholder(keyColumn, 'batchKeys');

/**
 * Loads the rows of `statement` whose `keyName` is a given key. The calls of one event loop iteration share one query,
 * so a key that PostgreSQL rejects fails them all. Nothing is cached.
 *
 * @param {() => object} [getParameters] Returns the values of the statement's other placeholders.
 */
export function createBatchLoader(statement, keyName, getParameters) {
  async function loadBatch(batchKeys) {
    const rows = await statement.execute({ ...getParameters?.(), batchKeys });
    const rowsByKey = Map.groupBy(rows, (row) => row[keyName]);
    return batchKeys.map((key) => rowsByKey.get(key) ?? []);
  }

  const loader = new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return {
    loadRows: (key) => loader.load(key),
    loadRow: async (key) => (await loader.load(key))[0],
  };
}
