import { doublePrecision, index, integer, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

export const officeKind = pgEnum('office_kind', ['vehicle', 'adjudication']);

export const offices = pgTable('offices', {
  id: text().primaryKey(),
  kind: officeKind().notNull().default('vehicle'),
  name: text().notNull(),
  nameEn: text(),
  address: text().notNull(),
  addressEn: text(),
  city: text().notNull(),
  cityEn: text(),
  phone: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  hours: text(),
  hoursEn: text(),
});

export const createOfficeReference = () =>
  text()
    .notNull()
    .references(() => offices.id);

export const counters = pgTable(
  'counters',
  {
    officeId: createOfficeReference(),
    name: text().notNull(),
    nameEn: text(),
    waiting: integer().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.officeId, table.name] })],
);

export const announcements = pgTable(
  'announcements',
  {
    id: text().primaryKey(),
    officeId: createOfficeReference(),
    title: text().notNull(),
    titleEn: text(),
    body: text().notNull(),
    bodyEn: text(),
    publishedAt: timestamptz().notNull(),
    expiresAt: timestamptz(),
  },
  (table) => [index('announcements_office_index').on(table.officeId, table.publishedAt)],
);
