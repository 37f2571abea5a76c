import { getTableName, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { areColumnsDistinct, areColumnsEqual, getColumnNames, listColumns, quoteColumn } from './columnSql.js';
import { describeValue, MAX_ROW_ERROR_COUNT } from './errors.js';
import { selectRepeatedValues } from './staging.js';

// A check is `{ columnNames, query, describe }`. Its query returns the `source_position` of each invalid staged row.
// Foreign keys, unique constraints and unique indexes are read from the Drizzle schema. An index's predicate is ignored.

const getNames = (columns) => columns.map((column) => column.name);

function formatFieldNames({ derivedColumns }, columnNames) {
  return columnNames.map((name) => derivedColumns?.[name] ?? name).join(' + ');
}

function createExistingKeyCheck({ table, key }) {
  return {
    columnNames: key,
    query: sql`select source_position from incoming where is_new`,
    describe: () => `matches no record in ${getTableName(table)}`,
  };
}

/**
 * A spreadsheet saves the key 0001234567 as 1234567, which would be a second record. So that the key's index serves the
 * search, it tries each number of leading zeros up to that of the smallest stored key.
 */
function createLeadingZeroCheck({ table, key }) {
  const storedKey = quoteColumn(key[0], 'stored');
  const incomingKey = quoteColumn(key[0], 'incoming');
  return {
    columnNames: key,
    query: sql`
      with padding as materialized (
        select repeat('0', generate_series(0, length(substring(min(${storedKey}) from '^0*')))) as zeros
        from ${table} stored where ${storedKey} >= '0'
      )
      select source_position, stored_key from incoming, padding, lateral (
        select ${storedKey} as stored_key from ${table} stored where ${storedKey} = zeros || ltrim(${incomingKey}, '0') limit 1
      ) original
      where is_new and ${incomingKey} ~ '^[0-9]+$'`,
    describe: (row) =>
      `differs from the stored key ${row.stored_key} only in leading zeros; format the spreadsheet column as text`,
  };
}

function createReferenceCheck(foreignKey) {
  const { columns, foreignTable, foreignColumns } = foreignKey.reference();
  const reference = listColumns(getNames(columns), 'incoming');
  return {
    columnNames: getNames(columns),
    query: sql`
      select source_position, concat_ws(', ', ${reference}) as value from incoming
      where (${reference}) is not null and not exists (
        select from ${foreignTable} target where (${listColumns(getNames(foreignColumns), 'target')}) = (${reference})
      )`,
    describe: (row) => `matches no record in ${getTableName(foreignTable)}${describeValue(row.value)}`,
  };
}

function createUniqueChecks({ table, key }, columnNames, positionLabel) {
  const stagedRowCheck = {
    columnNames,
    query: sql`
      select source_position, first_position
      from incoming join (${selectRepeatedValues(columnNames)}) repeated using (${listColumns(columnNames)})
      where source_position > first_position`,
    describe: (row) => `must be unique; ${positionLabel} ${row.first_position} has the same value`,
  };
  const storedRowCheck = {
    columnNames,
    query: sql`
      select source_position, concat_ws(', ', ${listColumns(key, 'stored')}) as stored_key
      from incoming join ${table} stored on ${areColumnsEqual(columnNames, 'stored', 'incoming')}
      where ${areColumnsDistinct(key, 'stored', 'incoming')}`,
    describe: (row) => `must be unique; the stored record ${row.stored_key} has the same value`,
  };
  return [stagedRowCheck, storedRowCheck];
}

function createChecks(recordType, positionLabel) {
  const { columns, foreignKeys, indexes, uniqueConstraints } = getTableConfig(recordType.table);
  const uniqueColumnSets = [
    ...columns.filter((column) => column.isUnique).map((column) => [column.name]),
    ...uniqueConstraints.map((constraint) => getNames(constraint.columns)),
    ...indexes.filter(({ config }) => config.unique).map(({ config }) => getNames(config.columns)),
  ];
  const stagedNames = getColumnNames(recordType);
  const hasTextKey = recordType.key.length === 1 && recordType.table[recordType.key[0]].getSQLType() === 'text';
  return [
    ...(recordType.isUpdateOnly ? [createExistingKeyCheck(recordType)] : []),
    ...(hasTextKey ? [createLeadingZeroCheck(recordType)] : []),
    ...foreignKeys.map(createReferenceCheck),
    ...uniqueColumnSets.flatMap((columnNames) => createUniqueChecks(recordType, columnNames, positionLabel)),
    ...(recordType.checks ?? []),
  ].filter((check) => check.columnNames.every((name) => stagedNames.includes(name)));
}

/**
 * @param {object[]} conflictingRows The result of `deleteRepeatedRows`.
 * @returns {import('./errors.js').RowError[]}
 */
export function createKeyConflictErrors(conflictingRows, recordType, { positionLabel }) {
  return conflictingRows.map((row) => ({
    position: row.source_position,
    field: formatFieldNames(recordType, recordType.key),
    reason: `repeats the key of ${positionLabel} ${row.first_position} with different values`,
  }));
}

/** @returns {Promise<import('./errors.js').RowError[]>} */
export async function checkStagedRows(transaction, recordType, { positionLabel }) {
  const rowErrors = [];
  for (const { columnNames, query, describe } of createChecks(recordType, positionLabel)) {
    const field = formatFieldNames(recordType, columnNames);
    const { rows } = await transaction.execute(sql`${query} order by source_position limit ${MAX_ROW_ERROR_COUNT}`);
    rowErrors.push(...rows.map((row) => ({ position: row.source_position, field, reason: describe(row) })));
  }
  return rowErrors;
}
