import { sql } from 'drizzle-orm';
import { fuelFees, tickets } from '../../db/schema/index.js';

/**
 * @typedef {object} BillType
 * @property {'ticket' | 'fuel_fee'} name The value of payment_items.bill_type.
 * @property {typeof tickets | typeof fuelFees} table
 * @property {string} keyField
 * @property {string} selectionField The field of a payment request that lists this type's keys.
 * @property {object} detailColumns What the API's bill has besides the fields that both types share.
 * @property {object} receiptColumns What describes the bill as an item of a payment.
 */

/** @type {BillType} */
export const TICKET = {
  name: 'ticket',
  table: tickets,
  keyField: 'ticketNo',
  selectionField: 'ticketNos',
  detailColumns: {
    ticketNo: tickets.ticketNo,
    plate: tickets.plate,
    issuedAt: tickets.issuedAt,
    place: tickets.place,
    placeEn: tickets.placeEn,
    offence: tickets.offence,
    offenceEn: tickets.offenceEn,
    isPayableOnline: tickets.isPayableOnline,
  },
  receiptColumns: { plate: tickets.plate, offence: tickets.offence, offenceEn: tickets.offenceEn },
};

/** @type {BillType} */
export const FUEL_FEE = {
  name: 'fuel_fee',
  table: fuelFees,
  keyField: 'id',
  selectionField: 'fuelFeeIds',
  detailColumns: {
    id: fuelFees.id,
    kind: fuelFees.kind,
    plate: fuelFees.plate,
    year: fuelFees.year,
    quarter: fuelFees.quarter,
    isPayableOnline: sql`true`,
  },
  receiptColumns: { plate: fuelFees.plate, year: fuelFees.year, quarter: fuelFees.quarter },
};

export const BILL_TYPES = [TICKET, FUEL_FEE];
