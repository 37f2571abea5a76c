import { tickets } from '../../db/schema/index.js';
import { createNewTicketMessages } from '../../services/messages/newTicketMessages.js';
import { parseTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseBoolean, parseKey, parsePlate, parseText } from '../fields.js';
import { BILL_FIELDS } from './billFields.js';

/** @type {import('./index.js').RecordType} */
export const ticketRecordType = {
  name: 'tickets',
  table: tickets,
  key: ['ticketNo'],
  fields: {
    ticketNo: defineRequired(parseKey),
    plate: defineOptional(parsePlate),
    issuedAt: defineRequired(parseTimestamp),
    place: defineRequired(parseText),
    placeEn: defineOptional(parseText),
    offence: defineRequired(parseText),
    offenceEn: defineOptional(parseText),
    isPayableOnline: defineOptional(parseBoolean),
    ...BILL_FIELDS,
  },
  beforeWrite: createNewTicketMessages,
};
