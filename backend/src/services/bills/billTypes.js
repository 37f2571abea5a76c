import { sql } from 'drizzle-orm';
import { fuelFees, ticketRequests, tickets } from '../../db/schema/index.js';

/**
 * @typedef {object} BillType
 * @property {'ticket' | 'fuel_fee'} name The value of payment_items.bill_type.
 * @property {typeof tickets | typeof fuelFees} table
 * @property {string} keyField
 * @property {string} selectionField The field of a payment request that lists this type's keys.
 * @property {object} detailColumns What the API's bill has besides the shared fields. A payment's item freezes them.
 * @property {(userRef: import('drizzle-orm').SQLWrapper) => object} [getViewerColumns] What depends on who reads it.
 * @property {boolean} hasReceiptsInLists True for a type that has no operation for a single bill.
 */

/** @type {BillType} */
export const TICKET = {
  name: 'ticket',
  table: tickets,
  keyField: 'ticketNo',
  selectionField: 'ticketNos',
  detailColumns: {
    ticketNo: tickets.ticketNo,
    kind: tickets.kind,
    plate: tickets.plate,
    issuedAt: tickets.issuedAt,
    place: tickets.place,
    placeEn: tickets.placeEn,
    offence: tickets.offence,
    offenceEn: tickets.offenceEn,
    isPayableOnline: tickets.isPayableOnline,
  },
  getViewerColumns: (userRef) => ({
    // Not EXISTS, which PostgreSQL may plan as a hash of the whole table.
    hasRequest: sql`(
      select true from ${ticketRequests}
      where ${ticketRequests.ownerRef} = ${userRef} and ${ticketRequests.ticketNo} = ${tickets.ticketNo} limit 1
    )`,
  }),
  hasReceiptsInLists: false,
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
  hasReceiptsInLists: true,
};

export const BILL_TYPES = [TICKET, FUEL_FEE];
