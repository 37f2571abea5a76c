import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { devices } from './devices.js';
import { createPersonReference, sessionMode } from './people.js';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userRef: createPersonReference(),
    mode: sessionMode().notNull(),
    // A copy of people.is_foreign_or_entity. It cannot go stale: a changed ID number ends the person's sessions.
    isForeignOrEntity: boolean().notNull(),
    expiresAt: timestamptz().notNull(),
    // The session is valid only while this equals people.credential_version.
    credentialVersion: integer().notNull().default(0),
    // The device that the session came from or created.
    deviceId: uuid().references(() => devices.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('sessions_user_ref_index').on(table.userRef),
    index('sessions_device_id_index')
      .on(table.deviceId)
      .where(sql`device_id is not null`),
  ],
);
