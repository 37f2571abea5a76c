import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { createPersonReference, sessionMode } from './people.js';

/** The remembered phones. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userRef: createPersonReference(),
    mode: sessionMode().notNull(),
    // The device is valid only while this equals people.credential_version.
    credentialVersion: integer().notNull(),
    name: text().notNull(),
    signInTokenHash: text().notNull().unique('devices_sign_in_token_hash_unique'),
    pollTokenHash: text().notNull().unique('devices_poll_token_hash_unique'),
    createdAt: timestamptz().notNull(),
    lastUsedAt: timestamptz().notNull(),
  },
  (table) => [
    index('devices_user_ref_index').on(table.userRef),
    index('devices_last_used_at_index').on(table.lastUsedAt),
  ],
);

/** When each ticket was imported as new to its owner. Only people who have a device get rows. */
export const ticketMarkers = pgTable(
  'ticket_markers',
  {
    ownerRef: createPersonReference(),
    ticketNo: text().primaryKey(),
    importedAt: timestamptz().notNull(),
  },
  (table) => [index('ticket_markers_owner_ref_index').on(table.ownerRef, table.importedAt)],
);
