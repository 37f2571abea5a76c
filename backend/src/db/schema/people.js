import { sql } from 'drizzle-orm';
import { boolean, date, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

export const sessionMode = pgEnum('session_mode', ['id_birthday', 'member']);

export const people = pgTable(
  'people',
  {
    userRef: text().primaryKey(),
    nationalIdHash: text().notNull().unique('people_national_id_hash_unique'),
    maskedNationalId: text().notNull(),
    isForeignOrEntity: boolean().notNull(),
    name: text().notNull(),
    birthDate: date(),
    // Stored in lower case, so that sign-in ignores case.
    username: text().unique('people_username_unique'),
    passwordHash: text(),
  },
  () => [index('people_birthday_index').on(sql`extract(month from birth_date)`, sql`extract(day from birth_date)`)],
);

export const createPersonReference = () =>
  text()
    .notNull()
    .references(() => people.userRef);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userRef: createPersonReference(),
    mode: sessionMode().notNull(),
    // A copy of people.is_foreign_or_entity. It cannot go stale: a changed ID number deletes the person's sessions.
    isForeignOrEntity: boolean().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('sessions_user_ref_index').on(table.userRef)],
);
