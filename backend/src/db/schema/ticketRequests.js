import { sql } from 'drizzle-orm';
import { customType, index, integer, pgEnum, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { tickets } from './bills.js';
import { timestamptz } from './columns.js';
import { offices } from './offices.js';
import { createPersonReference } from './people.js';

const bytea = customType({ dataType: () => 'bytea' });

export const ticketRequestType = pgEnum('ticket_request_type', ['objection', 'driver_transfer', 'instalments']);
export const ticketRequestStatus = pgEnum('ticket_request_status', [
  'submitted',
  'in_review',
  'accepted',
  'rejected',
  'withdrawn',
]);

export const ticketRequests = pgTable(
  'ticket_requests',
  {
    // The app chooses the ID, so that a retry inserts nothing.
    id: uuid().primaryKey(),
    caseNo: text().notNull().unique('ticket_requests_case_no_unique'),
    ownerRef: createPersonReference(),
    ticketNo: text()
      .notNull()
      .references(() => tickets.ticketNo),
    // The ticket as it was at filing. After a reassignment, its own row describes another person's vehicle.
    plate: text(),
    offence: text().notNull(),
    offenceEn: text(),
    amount: integer().notNull(),
    officeId: text().references(() => offices.id),

    type: ticketRequestType().notNull(),
    reason: text(),
    statement: text().notNull(),
    driverName: text(),
    driverNationalIdHash: text(),
    driverMaskedNationalId: text(),
    instalmentCount: smallint(),

    status: ticketRequestStatus().notNull(),
    reply: text(),
    replyEn: text(),
    createdAt: timestamptz().notNull(),
    reviewStartedAt: timestamptz(),
    decidedAt: timestamptz(),
    withdrawnAt: timestamptz(),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('ticket_requests_one_open_request')
      .on(table.ownerRef, table.ticketNo, table.type)
      .where(sql`status in ('submitted', 'in_review')`),
    index('ticket_requests_owner_ref_index').on(table.ownerRef, table.ticketNo),
    index('ticket_requests_updated_at_index').on(table.updatedAt),
  ],
);

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerRef: createPersonReference(),
    // Both are null until a request uses the attachment.
    requestId: uuid().references(() => ticketRequests.id),
    position: smallint(),
    // A JPEG without metadata. It is in the database so that every server process can read it.
    content: bytea().notNull(),
    createdAt: timestamptz().notNull(),
  },
  (table) => [index('attachments_request_id_index').on(table.requestId)],
);
