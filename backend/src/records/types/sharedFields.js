import { computeHmac } from '../../utils/crypto.js';
import { parsePastTimestamp } from '../dateFields.js';
import { FieldError } from '../errors.js';
import { createEnumParser, defineOptional, defineRequired, parseKey, parseNationalId, parsePlate } from '../fields.js';

// Fields that several record types have, so that each is named and parsed alike in all of them.

export const ID_ALIASES = ['編號', '識別碼'];
export const NATIONAL_ID_ALIASES = ['身分證字號', '身分證號', '身分證號碼', '身分證統一編號', '統一編號', '證號'];
export const OFFICE_ID_ALIASES = ['監理站代碼', '監理所站代碼', '所站代碼', '站所代碼', '機關代碼'];
export const PERSON_REF_ALIASES = ['人員編號', '使用者編號', '會員編號', '車主編號'];
export const PLATE_ALIASES = ['車號', '車牌', '車牌號碼', '牌照號碼', '號牌', '號牌號碼'];
export const VEHICLE_KIND_ALIASES = ['車種', '車別', '車輛種類', '車輛類別'];

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function parseUuid(text) {
  if (!UUID_PATTERN.test(text)) {
    throw new FieldError('expected a UUID');
  }
  return text;
}

export const parseVehicleKind = createEnumParser({
  car: ['汽車', '小型車', '大型車', '小客車', '小貨車', '大客車', '大貨車', '自用小客車', '營業小客車', '自小客'],
  motorcycle: ['機車', '重機', '輕機', '重型機車', '輕型機車', '普通重型機車', '普通輕型機車', '大型重型機車'],
});

const hashNationalId = (text, { config }) => computeHmac(config.nationalIdHmacKey, parseNationalId(text));

/** Either field names the owner. stagingReferences.js finds the `ownerRef` of a `nationalId`. */
export const OWNER_FIELDS = {
  ownerRef: defineRequired(parseKey, [...PERSON_REF_ALIASES, 'userRef'], { alternativeName: 'nationalId' }),
  nationalId: defineOptional(hashNationalId, [...NATIONAL_ID_ALIASES, '車主證號', '車主身分證字號'], {
    alternativeName: 'ownerRef',
    isSensitive: true,
  }),
};

export const VEHICLE_KEY_FIELDS = {
  kind: defineRequired(parseVehicleKind, VEHICLE_KIND_ALIASES),
  plate: defineRequired(parsePlate, PLATE_ALIASES),
};

export const VOIDED_AT_FIELD = defineOptional(parsePastTimestamp, [
  '撤銷日期',
  '註銷日期',
  '作廢日期',
  '取消日期',
  'voidDate',
  'cancelledAt',
]);
