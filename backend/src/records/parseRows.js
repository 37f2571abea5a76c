import { getCellText } from './cellText.js';
import { describeValue, FieldError, MAX_ROW_ERROR_COUNT } from './errors.js';

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;

function convertToText(value) {
  if (value === undefined || value === null) {
    return '';
  }
  if (typeof value === 'object') {
    throw new FieldError('expected a string, number or boolean');
  }
  if (Number.isInteger(value) && !Number.isSafeInteger(value)) {
    throw new FieldError('the number is too large for JSON to keep its digits; send it as a string');
  }
  const text = getCellText(value);
  if (text.includes('\0')) {
    throw new FieldError('contains a NUL character');
  }
  if (SPREADSHEET_ERROR_PATTERN.test(text)) {
    throw new FieldError("is a spreadsheet's error value");
  }
  return text;
}

/** Returns null for an empty value. */
function parseValue(field, value, { values, context }) {
  const text = convertToText(value);
  if (text !== '') {
    return field.parse(text, context);
  }
  const { isRequired, alternativeName } = field;
  if (isRequired && !getCellText(values[alternativeName])) {
    throw new FieldError(alternativeName ? `a value is required here or in ${alternativeName}` : 'a value is required');
  }
  return null;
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
    if (values[name] === undefined && !field.isRequired) {
      continue;
    }
    try {
      record[name] = parseValue(field, values[name], { values, context });
    } catch (error) {
      assertFieldError(error);
      errors.push({ field: name, reason: error.message + (field.isSensitive ? '' : describeValue(values[name])) });
    }
  }
  return { record, errors };
}

function assertDateOrder(record, [earlierName, laterName]) {
  if (record[laterName] < record[earlierName]?.slice(0, 'YYYY-MM-DD'.length)) {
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
export async function* parseRows({ recordType, source, context, rowErrors, onWarning = () => {} }) {
  const parseRow = createRowParser(recordType, context);
  for await (const row of source.readRows(recordType.fields, onWarning)) {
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
