import { pipeline } from 'node:stream/promises';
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
import { MAX_ROW_ERROR_COUNT } from './errors.js';

// An import is staged in the temporary table `incoming`. It has the record type's columns, and:
// - source_position: the row's line number or index
// - provided_columns: the names of the optional columns that the input has, with a value or empty
// - is_new: no stored row has the key
// - owner_id_hash: the hash of a nationalId that names the owner

const COPY_BATCH_SIZE = 100;
const QUOTED_TEXT_PATTERN = /^$|[",\r\n]/;

function getOptionalColumnNames(recordType) {
  return getColumnNames(recordType).filter((name) => !recordType.fields[name]?.isRequired);
}

export async function createStagingTable(transaction, recordType) {
  await transaction.execute(sql`
    create temporary table incoming on commit drop as
    select 0 as source_position, array[]::text[] as provided_columns, true as is_new, ''::text as owner_id_hash,
      ${listColumns(getColumnNames(recordType))}
    from ${recordType.table}
    with no data`);
}

/** COPY reads an unquoted empty cell as null. csv-stringify is several times slower for wide, sparse rows. */
function formatCell(value) {
  const shouldQuote = typeof value === 'string' && QUOTED_TEXT_PATTERN.test(value);
  return shouldQuote ? `"${value.replaceAll('"', '""')}"` : (value ?? '');
}

/** Returns a function from a parsed row to its line of CSV. */
function createRowEncoder(recordType) {
  const optionalNames = getOptionalColumnNames(recordType);
  const columns = getColumnNames(recordType).map((name) => {
    const defaultValue = recordType.table[name].default;
    return {
      name,
      isOptional: optionalNames.includes(name),
      defaultValue: is(defaultValue, SQL) ? null : defaultValue,
    };
  });
  return ({ position, record }) => {
    const providedNames = [];
    let cells = '';
    for (const { name, isOptional, defaultValue } of columns) {
      const value = record[name];
      if (isOptional && value !== undefined) {
        providedNames.push(name);
      }
      cells += `,${formatCell(value ?? defaultValue)}`;
    }
    return `${position},"{${providedNames}}",true,${formatCell(record.nationalId)}${cells}\n`;
  };
}

/** Streams `rows` into the staging table and returns their count. */
export async function copyToStagingTable({ client, recordType, rows, onProgress }) {
  const encodeRow = createRowEncoder(recordType);
  let rowCount = 0;

  async function* generateCsv() {
    let batch = [];
    for await (const row of rows) {
      batch.push(encodeRow(row));
      rowCount += 1;
      if (batch.length === COPY_BATCH_SIZE) {
        yield batch.join('');
        batch = [];
        onProgress?.(rowCount);
      }
    }
    yield batch.join('');
  }

  await pipeline(generateCsv, client.query(copyFrom('copy incoming from stdin (format csv)')));
  // Autovacuum does not analyze temporary tables.
  await client.query('analyze incoming');
  return rowCount;
}

/** Clears `is_new` on the staged rows that are already stored, and fills their absent columns with the stored values. */
export async function mergeStoredValues(transaction, recordType) {
  const assignments = getOptionalColumnNames(recordType).map(
    (name) => sql`${quoteColumn(name)} = case
      when ${name} = any(provided_columns) then ${quoteColumn(name, 'incoming')}
      else ${quoteColumn(name, 'stored')}
    end`,
  );
  await transaction.execute(sql`
    update incoming set ${joinWithCommas([sql`is_new = false`, ...assignments])}
    from ${recordType.table} stored
    where ${areColumnsEqual(recordType.key, 'stored', 'incoming')}`);
}

/** Selects each value of `columnNames` that several staged rows have, with the position of the first of them. */
export function selectRepeatedValues(columnNames) {
  const columns = listColumns(columnNames);
  return sql`select ${columns}, min(source_position) as first_position from incoming
    group by ${columns} having count(*) > 1`;
}

/**
 * Keeps only the first staged row of each key: an identical repetition is valid, and must be written only once.
 *
 * @returns {Promise<{ source_position: number, first_position: number }[]>} The deleted rows that had other values.
 */
export async function deleteRepeatedRows(transaction, recordType) {
  const { rows } = await transaction.execute(sql`
    with repetition as (
      delete from incoming using (${selectRepeatedValues(recordType.key)}) repeated
      where ${areColumnsEqual(recordType.key, 'incoming', 'repeated')} and source_position > first_position
      returning incoming.*, first_position
    )
    select repetition.source_position, first_position
    from repetition join incoming original on original.source_position = first_position
    where ${areColumnsDistinct(getColumnNames(recordType), 'repetition', 'original')}
    order by source_position limit ${MAX_ROW_ERROR_COUNT}`);
  return rows;
}

/** Locks the stored rows that the import will update, and no others. */
export async function lockChangedRows(transaction, recordType) {
  const { table, key } = recordType;
  await transaction.execute(sql`
    select count(*) from (
      select from ${table} stored join incoming on ${areColumnsEqual(key, 'stored', 'incoming')}
      where ${areColumnsDistinct(getColumnNames(recordType), 'stored', 'incoming')}
      order by ${listColumns(key, 'stored')}
      for no key update of stored
    ) locked`);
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
  const columnNames = getColumnNames(recordType);
  const columns = listColumns(columnNames);
  // In owner order, the foreign key checks and the owner index's inserts visit each page once. "C" sorts fastest.
  const order = columnNames.includes('ownerRef') ? sql`order by owner_ref collate "C"` : sql.empty();
  const { rowCount } = await transaction.execute(sql`
    insert into ${recordType.table} (${columns}) select ${columns} from incoming where is_new ${order}`);
  return rowCount;
}
