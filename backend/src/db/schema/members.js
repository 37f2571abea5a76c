import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { createPersonReference } from './people.js';

export const locale = pgEnum('locale', ['zh', 'en']);

/** A member without a row has the defaults. */
export const preferences = pgTable('preferences', {
  userRef: createPersonReference().primaryKey(),
  // Null until the member chooses a language, so that a default never overrides the phone's.
  locale: locale(),
  pushOptIn: boolean().notNull().default(true),
  reminderOptIn: boolean().notNull().default(true),
});

export const addresses = pgTable(
  'addresses',
  {
    userRef: createPersonReference().primaryKey(),
    residenceAddress: jsonb().notNull(),
    workAddress: jsonb(),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [index('addresses_updated_at_index').on(table.updatedAt)],
);

export const messages = pgTable(
  'messages',
  {
    // A message that the server creates has an ID derived from its cause, so that it is inserted exactly once.
    id: text().primaryKey(),
    ownerRef: createPersonReference(),
    // A generated message has a type and its params, and is rendered on read. Any other has its text.
    type: text(),
    params: jsonb(),
    title: text(),
    titleEn: text(),
    body: text(),
    bodyEn: text(),
    eventStart: timestamptz(),
    screen: text(),
    appointmentId: uuid(),
    receivedAt: timestamptz().notNull().defaultNow(),
    read: boolean().notNull().default(false),
    addedToCalendar: boolean().notNull().default(false),
  },
  (table) => [
    index('messages_inbox_index').on(table.ownerRef, table.receivedAt, table.id),
    index('messages_unread_index')
      .on(table.ownerRef)
      .where(sql`not read`),
  ],
);

/** What each reminder rule read in its latest run. The job skips a rule whose input has the same version. */
export const reminderRuns = pgTable('reminder_runs', {
  type: text().primaryKey(),
  inputVersion: text().notNull(),
});
