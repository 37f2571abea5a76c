import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';
import { createOfficeReference } from './offices.js';
import { createPersonReference } from './people.js';
import { vehicleKind } from './vehicles.js';

export const appointmentType = pgEnum('appointment_type', [
  'licence_car',
  'licence_moto',
  'bus_training',
  'inspection',
]);
export const appointmentStatus = pgEnum('appointment_status', ['booked', 'cancelled', 'attended', 'no_show']);
export const cancellationReason = pgEnum('cancellation_reason', [
  'by_user',
  'replaced',
  'slot_withdrawn',
  'vehicle_removed',
]);

export const appointmentReferenceNos = pgSequence('appointment_reference_nos', { startWith: 1_000_001 });

export const slots = pgTable(
  'slots',
  {
    id: text().primaryKey(),
    type: appointmentType().notNull(),
    officeId: createOfficeReference(),
    slotStart: timestamptz().notNull(),
    capacity: integer().notNull(),
    bookedCount: integer().notNull().default(0),
    voidedAt: timestamptz(),
  },
  (table) => [
    check('slots_within_capacity', sql`booked_count between 0 and capacity`),
    index('slots_schedule_index').on(table.type, table.officeId, table.slotStart),
  ],
);

export const appointments = pgTable(
  'appointments',
  {
    id: uuid().primaryKey().defaultRandom(),
    // Digits only, so that it is easy to say at a counter in any language.
    referenceNo: text()
      .notNull()
      .default(sql`nextval('appointment_reference_nos')::text`),
    ownerRef: createPersonReference(),
    slotId: text()
      .notNull()
      .references(() => slots.id),
    type: appointmentType().notNull(),
    kind: vehicleKind(),
    plate: text(),
    status: appointmentStatus().notNull(),
    cancellationReason: cancellationReason(),
    // An index predicate cannot read the clock, so the person's next booking sets this on one whose time has passed.
    hasElapsed: boolean().notNull().default(false),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('appointments_one_active_booking')
      .on(table.ownerRef, table.type)
      .where(sql`status = 'booked' and not has_elapsed`),
    index('appointments_owner_ref_index').on(table.ownerRef),
    index('appointments_plate_index')
      .on(table.plate)
      .where(sql`plate is not null`),
    index('appointments_slot_id_index').on(table.slotId),
    index('appointments_updated_at_index').on(table.updatedAt),
  ],
);
