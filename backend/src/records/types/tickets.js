import { tickets } from '../../db/schema/index.js';
import { TICKET } from '../../services/bills/billTypes.js';
import { createNewTicketMessages, stageReissuedTickets } from '../../services/messages/newTicketMessages.js';
import { parsePastTimestamp } from '../dateFields.js';
import {
  createIntegerParser,
  defineOptional,
  defineRequired,
  parseAmount,
  parseBoolean,
  parseKey,
  parsePlate,
  parseText,
} from '../fields.js';
import { invalidateStaleBarcodes } from './barcodeFields.js';
import { BILL_FIELDS } from './billFields.js';
import { updateLedger } from './billLedger.js';
import { OFFICE_ID_ALIASES, parseVehicleKind, PLATE_ALIASES, VEHICLE_KIND_ALIASES } from './sharedFields.js';

// Police files have 0 for an offence that is not about speed.
const parseSpeed = createIntegerParser(0, 400);

const NO_MOTOR_VEHICLE_PATTERN = /(行人|乘客|慢車|自行車|^腳踏車|二輪車|三輪車|動力機械|道路障礙|其他|無)$/;
const parseKind = (text) => (NO_MOTOR_VEHICLE_PATTERN.test(text) ? null : parseVehicleKind(text));

/** @type {import('./index.js').RecordType} */
export const ticketRecordType = {
  name: 'tickets',
  table: tickets,
  key: ['ticketNo'],
  fields: {
    ticketNo: defineRequired(parseKey, ['單號', '舉發單號', '罰單號碼', '罰單編號', '違規單號', '通知單號']),
    kind: defineOptional(parseKind, VEHICLE_KIND_ALIASES),
    plate: defineOptional(parsePlate, PLATE_ALIASES),
    issuedAt: defineRequired(parsePastTimestamp, ['違規時間', '發生時間', '時間', 'offenceTime', 'violationTime']),
    place: defineRequired(parseText, ['違規地點', '地點']),
    placeEn: defineOptional(parseText, ['英文違規地點']),
    offence: defineRequired(parseText, ['違規事實', '違規事由', '違規項目', 'offense']),
    offenceEn: defineOptional(parseText, ['英文違規事實']),
    isPayableOnline: defineOptional(parseBoolean, ['可線上繳費', '可線上繳納']),
    article: defineOptional(parseText, ['舉發違反法條', '違反法條', '違規法條', '違規法條1', '法條']),
    issuer: defineOptional(parseText, ['舉發單位', '舉發機關']),
    officeId: defineOptional(parseKey, ['應到案處所代碼', '到案處所代碼', ...OFFICE_ID_ALIASES]),
    points: defineOptional(createIntegerParser(0, 12), ['記點', '違規點數', '點數']),
    speedLimitKmh: defineOptional(parseSpeed, ['速限', '限速']),
    measuredSpeedKmh: defineOptional(parseSpeed, ['測得車速', '測得時速', '實際車速', '車速']),
    photoCount: defineOptional(createIntegerParser(0, 20), ['照片張數', '採證照片張數']),
    amountWithin30Days: defineOptional(parseAmount, ['逾期30日內罰鍰']),
    amountWithin60Days: defineOptional(parseAmount, ['逾期60日內罰鍰']),
    amountAfter60Days: defineOptional(parseAmount, ['逾期60日以上罰鍰']),
    ...BILL_FIELDS,
  },
  dateOrder: ['issuedAt', 'dueDate'],
  async beforeWrite(transaction, context) {
    await updateLedger(transaction, TICKET, context);
    await invalidateStaleBarcodes(transaction, ticketRecordType);
    await stageReissuedTickets(transaction);
  },
  afterWrite: createNewTicketMessages,
};
