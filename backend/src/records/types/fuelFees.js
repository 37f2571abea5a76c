import { fuelFees } from '../../db/schema/index.js';
import { FUEL_FEE } from '../../services/bills/billTypes.js';
import { parseYear } from '../dateFields.js';
import { createIntegerParser, defineOptional, defineRequired, parseKey } from '../fields.js';
import { invalidateStaleBarcodes } from './barcodeFields.js';
import { BILL_FIELDS } from './billFields.js';
import { updateLedger } from './billLedger.js';
import { ID_ALIASES, VEHICLE_KEY_FIELDS } from './sharedFields.js';

/** @type {import('./index.js').RecordType} */
export const fuelFeeRecordType = {
  name: 'fuel-fees',
  table: fuelFees,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey, [...ID_ALIASES, '單號', '繳費單號']),
    ...VEHICLE_KEY_FIELDS,
    year: defineRequired(parseYear, ['年度', '徵收年度', '開徵年度']),
    quarter: defineOptional(createIntegerParser(1, 4), ['季別', '季']),
    ...BILL_FIELDS,
  },
  async beforeWrite(transaction, context) {
    await updateLedger(transaction, FUEL_FEE, context);
    await invalidateStaleBarcodes(transaction, fuelFeeRecordType);
  },
};
