import { offices } from '../../db/schema/index.js';
import { defineOptional, defineRequired, parseKey, parseText } from '../fields.js';
import { POSITION_FIELDS } from './liveFields.js';

/** @type {import('./index.js').RecordType} */
export const officeRecordType = {
  name: 'offices',
  table: offices,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey),
    name: defineRequired(parseText),
    nameEn: defineOptional(parseText),
    address: defineRequired(parseText),
    addressEn: defineOptional(parseText),
    city: defineRequired(parseText),
    cityEn: defineOptional(parseText),
    phone: defineRequired((text) => parseText(text.normalize('NFKC'))),
    ...POSITION_FIELDS,
    hours: defineOptional(parseText),
    hoursEn: defineOptional(parseText),
  },
};
