import { learnerPermits, licences, pointEntries } from '../../db/schema/index.js';
import { maskIdNumber, normalizeNationalId } from '../../utils/identity.js';
import { parseDate, parsePastDate } from '../dateFields.js';
import {
  createEnumParser,
  createIntegerParser,
  defineOptional,
  defineRequired,
  parseKey,
  parseText,
} from '../fields.js';
import { ID_ALIASES, OWNER_FIELDS, parseVehicleKind, VEHICLE_KIND_ALIASES, VOIDED_AT_FIELD } from './sharedFields.js';

const EXPIRY_ALIASES = ['有效日期', '有效期限', '到期日期'];

const LICENCE_KEY_FIELDS = {
  ...OWNER_FIELDS,
  kind: defineRequired(parseVehicleKind, VEHICLE_KIND_ALIASES),
};

const parseLicenceStatus = createEnumParser({
  valid: ['有效', '正常'],
  suspended: ['吊扣'],
  revoked: ['吊銷', '註銷'],
  expired: ['逾期', '過期'],
});

const parseLicenceNo = (text) => maskIdNumber(normalizeNationalId(parseKey(text)));

/** @type {import('./index.js').RecordType} */
export const licenceRecordType = {
  name: 'licences',
  table: licences,
  key: ['ownerRef', 'kind'],
  fields: {
    ...LICENCE_KEY_FIELDS,
    licenceNo: defineRequired(parseLicenceNo, ['駕照號碼', '駕駛執照號碼'], { isSensitive: true }),
    class: defineRequired(parseText, ['駕照種類', '駕照類別', '種類']),
    classEn: defineOptional(parseText, ['英文駕照種類']),
    expiresAt: defineRequired(parseDate, EXPIRY_ALIASES),
    status: defineRequired(parseLicenceStatus, ['狀態', '駕照狀態']),
  },
};

/** @type {import('./index.js').RecordType} */
export const pointEntryRecordType = {
  name: 'point-entries',
  table: pointEntries,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey, ID_ALIASES),
    ...LICENCE_KEY_FIELDS,
    date: defineRequired(parsePastDate, ['記點日期', '違規日期', '日期']),
    points: defineRequired(createIntegerParser(-12, 12), ['點數', '記點', '違規點數']),
    reason: defineRequired(parseText, ['事由', '記點原因', '違規事實']),
    reasonEn: defineOptional(parseText, ['英文事由']),
    expiresAt: defineRequired(parseDate, EXPIRY_ALIASES),
    voidedAt: VOIDED_AT_FIELD,
  },
  dateOrder: ['date', 'expiresAt'],
};

/** @type {import('./index.js').RecordType} */
export const learnerPermitRecordType = {
  name: 'learner-permits',
  table: learnerPermits,
  key: ['permitNo'],
  fields: {
    permitNo: defineRequired(parseKey, ['學習駕駛證號碼', '學照號碼']),
    ...OWNER_FIELDS,
    class: defineRequired(parseText, ['駕照種類', '駕照類別', '種類']),
    classEn: defineOptional(parseText, ['英文駕照種類']),
    issuedAt: defineRequired(parsePastDate, ['發照日期', '發證日期']),
    expiresAt: defineRequired(parseDate, EXPIRY_ALIASES),
  },
  dateOrder: ['issuedAt', 'expiresAt'],
};
