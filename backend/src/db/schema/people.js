import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

export const sessionMode = pgEnum('session_mode', ['id_birthday', 'member']);

export const people = pgTable(
  'people',
  {
    userRef: text().primaryKey(),
    nationalIdHash: text().notNull(),
    maskedNationalId: text().notNull(),
    isForeignOrEntity: boolean().notNull(),
    name: text().notNull(),
    birthDate: date(),
    // Stored in lower case, so that sign-in ignores case.
    username: text(),
    passwordHash: text(),
    // An import that changes the ID number, birth date, username or password increments it.
    credentialVersion: integer().notNull().default(0),
  },
  (table) => [
    // Partial, so that no foreign key can refer to these columns. PostgreSQL would otherwise treat a change of one as
    // a change of key, and block every insert that refers to the person until the import commits.
    uniqueIndex('people_national_id_hash_index')
      .on(table.nationalIdHash)
      .where(sql`national_id_hash is not null`),
    uniqueIndex('people_username_index')
      .on(table.username)
      .where(sql`username is not null`),
    index('people_birthday_index').on(sql`extract(month from birth_date)`, sql`extract(day from birth_date)`),
  ],
);

export const createPersonReference = () =>
  text()
    .notNull()
    .references(() => people.userRef);
