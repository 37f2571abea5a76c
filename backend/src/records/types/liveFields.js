import { MINUTE_MS } from '../../utils/time.js';
import { FieldError } from '../errors.js';
import { createDecimalParser, defineRequired } from '../fields.js';

const MAX_CLOCK_SKEW_MINUTES = 5;

export const POSITION_FIELDS = {
  lat: defineRequired(createDecimalParser(-90, 90), ['緯度', 'latitude']),
  lng: defineRequired(createDecimalParser(-180, 180), ['經度', 'longitude', 'lon']),
};

/** Creates a `transform` that rejects a report from the future, which would block every later report as older. */
export function createReportTimeCheck(fieldName) {
  return (record, { clock }) => {
    if (Date.parse(record[fieldName]) - clock.now() > MAX_CLOCK_SKEW_MINUTES * MINUTE_MS) {
      throw new FieldError(
        `expected a time at most ${MAX_CLOCK_SKEW_MINUTES} minutes in the future; received "${record[fieldName]}"`,
        fieldName,
      );
    }
    return record;
  };
}
