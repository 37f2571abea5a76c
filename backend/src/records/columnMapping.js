import { getCellText } from './cellText.js';
import { getNameKey, isSimilarName, isTimeName, normalizeName } from './columnNames.js';

/**
 * A column is a cell of a CSV header, or a property of a JSON item.
 *
 * @typedef {object} Column
 * @property {string} name As written in the input.
 * @property {number} index
 * @property {string} [fieldName]
 * @property {boolean} isTime It can be the time of day of the field's other column.
 * @property {boolean} isUnknown It has a name, but matches no field and is not in `columnOverrides`.
 */

const MIDNIGHT_PATTERN = /[ T]0?0:00(:00)?$/;

const listFieldNames = ([fieldName, field]) => [fieldName, ...field.aliases];
const listSimilarNames = (entry) => [...listFieldNames(entry), ...(entry[1].relatedNames ?? [])];

/**
 * @param {Record<string, import('./fields.js').Field>} fields
 * @param {[string, string][]} columnOverrides Pairs of a column's name and its field's, or '' to ignore the column.
 * @returns {(names: string[]) => Column[]}
 */
export function createColumnMatcher(fields, columnOverrides = []) {
  const overrides = new Map(columnOverrides.map(([name, fieldName]) => [normalizeName(name), fieldName]));
  const fieldNamesByKey = new Map(
    Object.entries(fields).flatMap((entry) => listFieldNames(entry).map((name) => [getNameKey(name), entry[0]])),
  );

  function matchColumn(name, index) {
    const override = overrides.get(normalizeName(name));
    const fieldName = fieldNamesByKey.get(getNameKey(override ?? name));
    const isTime = isTimeName(name) || isTimeName(override ?? '');
    return { name, index, fieldName, isTime, isUnknown: !fieldName && name !== '' && override === undefined };
  }

  return (names) => names.map(matchColumn);
}

/** Maps each field name to its columns, with a date before its time. */
function groupByField(columns) {
  const matchedColumns = columns.filter((column) => column.fieldName).sort((left, right) => left.isTime - right.isTime);
  return Map.groupBy(matchedColumns, (column) => column.fieldName);
}

/** True if `columns` have the field, or one that can replace it. */
export function hasField(columns, [fieldName, { alternativeName = fieldName }]) {
  return columns.some((column) => column.fieldName === fieldName || column.fieldName === alternativeName);
}

function findRepetitionError(columns) {
  for (const [fieldName, fieldColumns] of groupByField(columns)) {
    const isDateAndTime = fieldColumns.length === 2 && fieldColumns[0].isTime !== fieldColumns[1].isTime;
    if (fieldColumns.length > 1 && !isDateAndTime) {
      return `${fieldName} is given more than once, as ${fieldColumns.map(({ name }) => `"${name}"`).join(' and ')}`;
    }
  }
  return undefined;
}

// Ignoring a misnamed paidAt would let a settled bill be paid again.
function findSimilarityError(columns, fields) {
  const absentFields = Object.entries(fields).filter((entry) => !hasField(columns, entry));
  for (const { name } of columns.filter((column) => column.isUnknown)) {
    const [fieldName] =
      absentFields.find((entry) => listSimilarNames(entry).some((candidate) => isSimilarName(name, candidate))) ?? [];
    if (fieldName) {
      return `"${name}" is not a field, but resembles ${fieldName}, which is absent`;
    }
  }
  return undefined;
}

/** Returns the reason why reading `columns` could give wrong values, if there is one. */
export function findColumnError(columns, fields) {
  return findRepetitionError(columns) ?? findSimilarityError(columns, fields);
}

export function listUnknownNames(columns) {
  return columns.filter((column) => column.isUnknown).map((column) => column.name);
}

/** Returns a function from a row's cells to its values by field name. It joins a date and a time. */
export function createValueReader(columns) {
  const columnGroups = [...groupByField(columns)];
  return (cells) => {
    const values = {};
    for (const [fieldName, [column, timeColumn]] of columnGroups) {
      const value = cells[column.index];
      values[fieldName] = timeColumn
        ? `${getCellText(value).replace(MIDNIGHT_PATTERN, '')} ${getCellText(cells[timeColumn.index])}`
        : value;
    }
    return values;
  };
}
