import { tickets } from '../../db/schema/index.js';
import { createNewTicketMessages } from '../../services/messages/newTicketMessages.js';
import { parsePastTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseBoolean, parseKey, parsePlate, parseText } from '../fields.js';
import { BILL_FIELDS } from './billFields.js';
import { PLATE_ALIASES } from './sharedFields.js';

/** @type {import('./index.js').RecordType} */
export const ticketRecordType = {
  name: 'tickets',
  table: tickets,
  key: ['ticketNo'],
  fields: {
    ticketNo: defineRequired(parseKey, ['單號', '舉發單號', '罰單號碼', '罰單編號', '違規單號', '通知單號']),
    plate: defineOptional(parsePlate, PLATE_ALIASES),
    issuedAt: defineRequired(parsePastTimestamp, ['違規時間']),
    place: defineRequired(parseText, ['違規地點', '地點']),
    placeEn: defineOptional(parseText, ['英文違規地點']),
    offence: defineRequired(parseText, ['違規事實', '違規事由', '違規項目', 'offense']),
    offenceEn: defineOptional(parseText, ['英文違規事實']),
    isPayableOnline: defineOptional(parseBoolean, ['可線上繳費', '可線上繳納']),
    ...BILL_FIELDS,
  },
  beforeWrite: createNewTicketMessages,
};
