import { describeValue, FieldError, MAX_ROW_ERROR_COUNT } from './errors.js';

function convertToText(value) {
  if (value === undefined || value === null) {
    return '';
  }
  if (typeof value === 'object') {
    throw new FieldError('expected a string, number or boolean');
  }
  const text = String(value).trim();
  if (text.includes('\0')) {
    throw new FieldError('contains a NUL character');
  }
  return text;
}

/** Returns undefined for an absent value and null for an empty one. */
function parseValue(field, value, context) {
  const text = convertToText(value);
  if (text !== '') {
    return field.parse(text, context);
  }
  if (field.isRequired) {
    throw new FieldError('a value is required');
  }
  return value === undefined ? undefined : null;
}

function assertFieldError(error) {
  if (!(error instanceof FieldError)) {
    throw error;
  }
}

function parseFields(fieldEntries, values, context) {
  const record = {};
  const errors = [];
  for (const [name, field] of fieldEntries) {
    try {
      record[name] = parseValue(field, values[name], context);
    } catch (error) {
      assertFieldError(error);
      errors.push({ field: name, reason: error.message + (field.isSensitive ? '' : describeValue(values[name])) });
    }
  }
  return { record, errors };
}

function assertDateOrder(record, [earlierName, laterName]) {
  if (record[laterName] < record[earlierName]) {
    throw new FieldError(`expected a date on or after ${earlierName}; received "${record[laterName]}"`, laterName);
  }
}

function createRowParser({ fields, dateOrder, transform = (record) => record }, context) {
  const fieldEntries = Object.entries(fields);
  return (row) => {
    if (row.error) {
      return { errors: [{ reason: row.error }] };
    }
    const { record, errors } = parseFields(fieldEntries, row.values, context);
    if (errors.length > 0) {
      return { record, errors };
    }
    try {
      if (dateOrder) {
        assertDateOrder(record, dateOrder);
      }
      return { record: transform(record, context), errors };
    } catch (error) {
      assertFieldError(error);
      return { errors: [{ field: error.field, reason: error.message }] };
    }
  };
}

/** Yields `{ position, record }` for each valid row of `source`, and appends the other rows' errors to `rowErrors`. */
export async function* parseRows({ recordType, source, context, rowErrors }) {
  const parseRow = createRowParser(recordType, context);
  for await (const row of source.readRows(recordType.fields)) {
    const { position } = row;
    const { record, errors } = parseRow(row);
    if (errors.length === 0) {
      yield { position, record };
      continue;
    }
    rowErrors.push(...errors.map((error) => ({ ...error, position })));
    if (rowErrors.length >= MAX_ROW_ERROR_COUNT) {
      return;
    }
  }
}
