/** @typedef {{ position: number, field?: string, reason: string }} RowError */

export const MAX_ROW_ERROR_COUNT = 100;
const MAX_QUOTED_LENGTH = 40;
// An ID number in the wrong column must not reach an error message either.
const ID_NUMBER_PATTERN = /[A-Z][ -]?[A-D\d]([ -]?\d){8}/i;

/** Thrown by a field parser, or by a record type's `transform`, which also names the `field`. */
export class FieldError extends Error {
  constructor(reason, field) {
    super(reason);
    this.field = field;
  }
}

/** The input was rejected, and nothing was written. */
export class InvalidRecordsError extends Error {}

/**
 * @param {RowError[]} rowErrors
 * @param {import('./sources.js').RecordSource} source
 */
export function createRowErrorReport(rowErrors, { positionLabel, describeField }) {
  const lines = rowErrors
    .toSorted((left, right) => left.position - right.position)
    .slice(0, MAX_ROW_ERROR_COUNT)
    .map(
      ({ position, field, reason }) =>
        `${positionLabel} ${position}${field ? `, ${describeField(field)}` : ''}: ${reason}`,
    );
  if (rowErrors.length >= MAX_ROW_ERROR_COUNT) {
    lines.push(`Stopped after ${MAX_ROW_ERROR_COUNT} errors.`);
  }
  return new InvalidRecordsError(lines.join('\n'));
}

/** Returns `value` in a form that is safe to print. */
export function quoteValue(value) {
  const json = JSON.stringify(value);
  if (ID_NUMBER_PATTERN.test(json.normalize('NFKC'))) {
    return 'a value like an ID number';
  }
  return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}

/** Returns the suffix of an error message that quotes the rejected `value`. */
export function describeValue(value) {
  return (value ?? '') === '' ? '' : `; received ${quoteValue(value)}`;
}
