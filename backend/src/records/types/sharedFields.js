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

// Files name the class, such as 自用小貨車, 曳引車 or 普重機.
const CAR_CLASS_PATTERN = /([客貨]車?|(汽|[大小]型|計程|遊覽|曳引|聯結|拖|特種|兩用|公)車)$/;
const MOTORCYCLE_CLASS_PATTERN = /(機車|[重輕]機|機器腳踏車|[普大][重輕])$/;
const parseKindName = createEnumParser({ car: ['汽車'], motorcycle: ['機車'] });

export function parseVehicleKind(text) {
  if (MOTORCYCLE_CLASS_PATTERN.test(text)) {
    return 'motorcycle';
  }
  return CAR_CLASS_PATTERN.test(text) ? 'car' : parseKindName(text);
}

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
  '撤消日期',
  '註銷日期',
  '作廢日期',
  '取消日期',
  '撤單日期',
  '撤案日期',
  '免罰日期',
  'voidDate',
  'withdrawnAt',
  'cancelDate',
  'cancelledAt',
]);
