import { fuelFees, vehicleKind } from '../../db/schema/index.js';
import { parseYear } from '../dateFields.js';
import {
  createEnumParser,
  createIntegerParser,
  defineOptional,
  defineRequired,
  parseKey,
  parsePlate,
} from '../fields.js';
import { BILL_FIELDS } from './billFields.js';

/** @type {import('./index.js').RecordType} */
export const fuelFeeRecordType = {
  name: 'fuel-fees',
  table: fuelFees,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey),
    kind: defineRequired(createEnumParser(vehicleKind.enumValues)),
    plate: defineRequired(parsePlate),
    year: defineRequired(parseYear),
    quarter: defineOptional(createIntegerParser(1, 4)),
    ...BILL_FIELDS,
  },
};
