import { learnerPermits, licences, licenceStatus, pointEntries, vehicleKind } from '../../db/schema/index.js';
import { maskIdNumber, normalizeNationalId } from '../../utils/identity.js';
import { parseDate, parseTimestamp } from '../dateFields.js';
import {
  createEnumParser,
  createIntegerParser,
  defineOptional,
  defineRequired,
  parseKey,
  parseText,
} from '../fields.js';

const LICENCE_KEY_FIELDS = {
  ownerRef: defineRequired(parseKey),
  kind: defineRequired(createEnumParser(vehicleKind.enumValues)),
};

const parseLicenceNo = (text) => maskIdNumber(normalizeNationalId(parseKey(text)));

/** @type {import('./index.js').RecordType} */
export const licenceRecordType = {
  name: 'licences',
  table: licences,
  key: ['ownerRef', 'kind'],
  fields: {
    ...LICENCE_KEY_FIELDS,
    licenceNo: defineRequired(parseLicenceNo, { isSensitive: true }),
    class: defineRequired(parseText),
    classEn: defineOptional(parseText),
    expiresAt: defineRequired(parseDate),
    status: defineRequired(createEnumParser(licenceStatus.enumValues)),
  },
};

/** @type {import('./index.js').RecordType} */
export const pointEntryRecordType = {
  name: 'point-entries',
  table: pointEntries,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey),
    ...LICENCE_KEY_FIELDS,
    date: defineRequired(parseDate),
    points: defineRequired(createIntegerParser(-12, 12)),
    reason: defineRequired(parseText),
    reasonEn: defineOptional(parseText),
    expiresAt: defineRequired(parseDate),
    voidedAt: defineOptional(parseTimestamp),
  },
};

/** @type {import('./index.js').RecordType} */
export const learnerPermitRecordType = {
  name: 'learner-permits',
  table: learnerPermits,
  key: ['permitNo'],
  fields: {
    permitNo: defineRequired(parseKey),
    ownerRef: defineRequired(parseKey),
    class: defineRequired(parseText),
    classEn: defineOptional(parseText),
    issuedAt: defineRequired(parseDate),
    expiresAt: defineRequired(parseDate),
  },
};
