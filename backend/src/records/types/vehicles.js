import { sql } from 'drizzle-orm';
import { mileageReadings, vehicles } from '../../db/schema/index.js';
import { cancelBookingsOfRemovedVehicles } from '../../services/appointments/bookingCancellation.js';
import { MANUFACTURE_MONTH_FORMATS, normalizeManufactureMonth } from '../../utils/manufactureMonth.js';
import { parseDate, parsePastDate } from '../dateFields.js';
import { FieldError } from '../errors.js';
import { createIntegerParser, defineOptional, defineRequired, parseKey, parseText } from '../fields.js';
import { ID_ALIASES, OWNER_FIELDS, VEHICLE_KEY_FIELDS, VOIDED_AT_FIELD } from './sharedFields.js';

const KILOMETRE_UNIT_PATTERN = /\s*(km|公里)$/i;

const parseOdometerValue = createIntegerParser(0, 9_999_999);
const parseKilometres = (text) => parseOdometerValue(text.normalize('NFKC').replace(KILOMETRE_UNIT_PATTERN, ''));

function parseManufactureMonth(text, context) {
  const month = normalizeManufactureMonth(text);
  if (!month) {
    throw new FieldError(`expected ${MANUFACTURE_MONTH_FORMATS}`);
  }
  return parsePastDate(`${month}-01`, context).slice(0, month.length);
}

/** @type {import('./index.js').RecordType} */
export const vehicleRecordType = {
  name: 'vehicles',
  table: vehicles,
  key: ['kind', 'plate'],
  fields: {
    ...VEHICLE_KEY_FIELDS,
    ...OWNER_FIELDS,
    manufactureMonth: defineOptional(parseManufactureMonth, ['出廠年月']),
    nextInspection: defineOptional(parseDate, ['下次定檢日期', '下次檢驗日期', '指定檢驗日期']),
    inspectionDeadline: defineOptional(parseDate, ['檢驗期限', '定檢期限']),
    voidedAt: VOIDED_AT_FIELD,
  },
  afterWrite: (transaction, { clock }) => cancelBookingsOfRemovedVehicles(transaction, sql`incoming`, clock.now()),
};

/** @type {import('./index.js').RecordType} */
export const mileageReadingRecordType = {
  name: 'mileage-readings',
  table: mileageReadings,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey, ID_ALIASES),
    ...VEHICLE_KEY_FIELDS,
    readAt: defineRequired(parsePastDate, ['登錄日期', '檢驗日期', '日期']),
    km: defineRequired(parseKilometres, ['里程', '里程數', '公里數']),
    source: defineRequired(parseText, ['來源', '資料來源']),
    sourceEn: defineOptional(parseText, ['英文來源']),
  },
};
