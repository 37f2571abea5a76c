import { offices } from '../../db/schema/index.js';
import { createEnumParser, defineOptional, defineRequired, parseKey, parseText } from '../fields.js';
import { POSITION_FIELDS } from './liveFields.js';
import { ID_ALIASES, OFFICE_ID_ALIASES } from './sharedFields.js';

const parseKind = createEnumParser({
  vehicle: ['監理', '監理所', '監理站', '監理所站'],
  adjudication: ['裁決', '裁決處', '裁決所', '裁決中心'],
});

/** @type {import('./index.js').RecordType} */
export const officeRecordType = {
  name: 'offices',
  table: offices,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey, [...ID_ALIASES, ...OFFICE_ID_ALIASES]),
    kind: defineOptional(parseKind, ['類別', '機關類別']),
    name: defineRequired(parseText, ['名稱', '機關名稱', '監理所站', '所站名稱']),
    nameEn: defineOptional(parseText, ['英文名稱']),
    address: defineRequired(parseText, ['地址', '機關地址']),
    addressEn: defineOptional(parseText, ['英文地址']),
    city: defineRequired(parseText, ['縣市', '縣市別']),
    cityEn: defineOptional(parseText, ['英文縣市']),
    phone: defineRequired((text) => parseText(text.normalize('NFKC')), ['電話', '聯絡電話', '總機']),
    ...POSITION_FIELDS,
    hours: defineOptional(parseText, ['服務時間', '辦公時間']),
    hoursEn: defineOptional(parseText, ['英文服務時間']),
  },
};
