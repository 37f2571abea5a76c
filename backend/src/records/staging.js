import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import { is, SQL, sql } from 'drizzle-orm';
import { from as copyFrom } from 'pg-copy-streams';
import {
  areColumnsDistinct,
  areColumnsEqual,
  getColumnNames,
  joinWithCommas,
  listColumns,
  quoteColumn,
} from './columnSql.js';

// An import is staged in the temporary table `incoming`. It has the record type's columns, and:
// - source_position: the row's line number or index
// - absent_mask: bit N is set if the input left out column N
// - is_new: no stored row has the key

const COPY_BATCH_SIZE = 1000;

export async function createStagingTable(transaction, recordType) {
  await transaction.execute(sql`
    create temporary table incoming on commit drop as
    select 0 as source_position, 0 as absent_mask, true as is_new, ${listColumns(getColumnNames(recordType))}
    from ${recordType.table}
    with no data`);
}

function createRowEncoder(recordType) {
  const names = getColumnNames(recordType);
  const defaults = names.map((name) => recordType.table[name].default).map((value) => (is(value, SQL) ? null : value));
  return ({ position, record }) => {
    const absentMask = names.reduce(
      (mask, name, index) => (record[name] === undefined ? mask | (1 << index) : mask),
      0,
    );
    return [position, absentMask, true, ...names.map((name, index) => record[name] ?? defaults[index])];
  };
}

/** Streams `rows` into the staging table and returns their count. */
export async function copyToStagingTable({ client, recordType, rows, onProgress }) {
  const encodeRow = createRowEncoder(recordType);
  const formatCsv = (batch) => stringify(batch, { cast: { boolean: (value) => String(value) } });
  let rowCount = 0;

  async function* generateCsv() {
    let batch = [];
    for await (const row of rows) {
      batch.push(encodeRow(row));
      rowCount += 1;
      if (batch.length === COPY_BATCH_SIZE) {
        yield formatCsv(batch);
        batch = [];
        onProgress?.(rowCount);
      }
    }
    yield formatCsv(batch);
  }

  await pipeline(generateCsv, client.query(copyFrom('copy incoming from stdin (format csv)')));
  // Autovacuum does not analyze temporary tables.
  await client.query('analyze incoming');
  return rowCount;
}

/** Clears `is_new` on the staged rows that are already stored, and fills their absent columns with the stored values. */
export async function mergeStoredValues(transaction, recordType) {
  const assignments = getColumnNames(recordType).map(
    (name, index) => sql`${quoteColumn(name)} = case
      when absent_mask & ${1 << index} = 0 then ${quoteColumn(name, 'incoming')}
      else ${quoteColumn(name, 'stored')}
    end`,
  );
  await transaction.execute(sql`
    update incoming set is_new = false, ${joinWithCommas(assignments)}
    from ${recordType.table} stored
    where ${areColumnsEqual(recordType.key, 'stored', 'incoming')}`);
}

/** Skips unchanged rows, so that `updatedAt` moves only when a value does. Returns the number of updated rows. */
export async function updateChangedRows(transaction, recordType) {
  const { table, key, updateCondition = sql`true` } = recordType;
  const names = getColumnNames(recordType).filter((name) => !key.includes(name));
  const assignments = names.map((name) => sql`${quoteColumn(name)} = ${quoteColumn(name, 'incoming')}`);
  if (table.updatedAt && !names.includes('updatedAt')) {
    assignments.push(sql`updated_at = now()`);
  }
  const { rowCount } = await transaction.execute(sql`
    update ${table} stored set ${joinWithCommas(assignments)}
    from incoming
    where not incoming.is_new and ${areColumnsEqual(key, 'stored', 'incoming')}
      and ${areColumnsDistinct(names, 'stored', 'incoming')} and (${updateCondition})`);
  return rowCount;
}

/** Returns the number of inserted rows. */
export async function insertNewRows(transaction, recordType) {
  const columns = listColumns(getColumnNames(recordType));
  const { rowCount } = await transaction.execute(sql`
    insert into ${recordType.table} (${columns}) select ${columns} from incoming where is_new`);
  return rowCount;
}
