import { mileageReadings, vehicleKind, vehicles } from '../../db/schema/index.js';
import { parseDate, parseTimestamp } from '../dateFields.js';
import {
  createEnumParser,
  createIntegerParser,
  defineOptional,
  defineRequired,
  parseKey,
  parsePlate,
  parseText,
} from '../fields.js';

const KILOMETRE_UNIT_PATTERN = /\s*(km|公里)$/i;

const VEHICLE_KEY_FIELDS = {
  kind: defineRequired(createEnumParser(vehicleKind.enumValues)),
  plate: defineRequired(parsePlate),
};

const parseOdometerValue = createIntegerParser(0, 9_999_999);
const parseKilometres = (text) => parseOdometerValue(text.normalize('NFKC').replace(KILOMETRE_UNIT_PATTERN, ''));

/** @type {import('./index.js').RecordType} */
export const vehicleRecordType = {
  name: 'vehicles',
  table: vehicles,
  key: ['kind', 'plate'],
  fields: {
    ...VEHICLE_KEY_FIELDS,
    ownerRef: defineRequired(parseKey),
    nextInspection: defineOptional(parseDate),
    inspectionDeadline: defineOptional(parseDate),
    voidedAt: defineOptional(parseTimestamp),
  },
};

/** @type {import('./index.js').RecordType} */
export const mileageReadingRecordType = {
  name: 'mileage-readings',
  table: mileageReadings,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey),
    ...VEHICLE_KEY_FIELDS,
    readAt: defineRequired(parseDate),
    km: defineRequired(parseKilometres),
    source: defineRequired(parseText),
    sourceEn: defineOptional(parseText),
  },
};
