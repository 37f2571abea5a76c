import { and, between, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { appointments, offices, slots, vehicles } from '../../db/schema/index.js';
import { getNextBirthday } from '../../utils/birthday.js';
import { addCalendarDays, getTaipeiDate, TAIPEI_OFFSET } from '../../utils/time.js';
import { deriveBillState } from '../bills/billState.js';
import { FUEL_FEE, TICKET } from '../bills/billTypes.js';
import { INSPECTION_NOTICE_DAY_COUNT } from '../vehicleService.js';
import { getEventStart } from './insertMessages.js';

const BILL_REMINDER_DAY_COUNT = 7;
const LEAP_DAY = '2000-02-29';

function createBillRule(billType, properties, today) {
  const { name, table, keyField } = billType;
  const { ledger, fields } = deriveBillState(billType, table.ownerRef);
  return {
    type: `${name}_due`,
    source: sql`${table} cross join lateral ${ledger}`,
    condition: and(
      between(table.dueDate, today, addCalendarDays(today, BILL_REMINDER_DAY_COUNT)),
      gt(fields.balance, 0),
    ),
    ownerRef: table.ownerRef,
    key: [table[keyField], table.dueDate],
    params: { [keyField]: table[keyField], plate: table.plate, balance: fields.balance, dueDate: table.dueDate },
    eventStart: getEventStart(table.dueDate),
    ...properties,
  };
}

function createInspectionRule(today) {
  return {
    type: 'inspection_due',
    source: vehicles,
    condition: and(
      between(vehicles.nextInspection, today, addCalendarDays(today, INSPECTION_NOTICE_DAY_COUNT)),
      isNull(vehicles.voidedAt),
    ),
    ownerRef: vehicles.ownerRef,
    key: [vehicles.kind, vehicles.plate, vehicles.nextInspection],
    isNationalOnly: true,
    params: { plate: vehicles.plate, nextInspection: vehicles.nextInspection },
    eventStart: getEventStart(vehicles.nextInspection),
    screen: 'InspectionBooking',
  };
}

function createAppointmentRule({ condition, ...properties }, now) {
  return {
    source: sql`${appointments}
      join ${slots} on ${eq(slots.id, appointments.slotId)}
      join ${offices} on ${eq(offices.id, slots.officeId)}`,
    condition: and(gt(slots.slotStart, now), condition),
    ownerRef: appointments.ownerRef,
    key: [appointments.id],
    isNationalOnly: true,
    params: {
      appointmentType: appointments.type,
      slotStart: slots.slotStart,
      officeName: offices.name,
      officeNameEn: offices.nameEn,
    },
    screen: 'Appointments',
    appointmentId: appointments.id,
    ...properties,
  };
}

function createAppointmentRules(now, today) {
  const endOfTomorrow = new Date(`${addCalendarDays(today, 2)}T00:00${TAIPEI_OFFSET}`);
  const variants = [
    {
      type: 'appointment_upcoming',
      condition: and(eq(appointments.status, 'booked'), lt(slots.slotStart, endOfTomorrow)),
      eventStart: slots.slotStart,
    },
    {
      type: 'appointment_withdrawn',
      condition: eq(appointments.cancellationReason, 'slot_withdrawn'),
    },
  ];
  return variants.map((variant) => createAppointmentRule(variant, now));
}

function createBirthdayRule(today) {
  const [year, month, day] = today.split('-').map(Number);
  const birthDays = getNextBirthday(LEAP_DAY, today) === today ? [day, 29] : [day];
  return {
    type: 'birthday',
    source: sql`(
      select user_ref from people
      where extract(month from birth_date) = ${month} and extract(day from birth_date) in ${birthDays}
    ) recipient`,
    ownerRef: sql`recipient.user_ref`,
    key: [sql`${year}::integer`],
    screen: 'Member',
  };
}

/**
 * Each rule selects what is still ahead at `now`, not what changed since the previous run. So a run after downtime
 * creates the reminders that were missed and none that are outdated.
 *
 * @returns {import('./insertMessages.js').MessageRule[]}
 */
export function createReminderRules(now) {
  const today = getTaipeiDate(now);
  return [
    createBillRule(TICKET, { screen: 'Tickets' }, today),
    createBillRule(FUEL_FEE, { screen: 'FuelFees', isNationalOnly: true }, today),
    createInspectionRule(today),
    ...createAppointmentRules(now, today),
    createBirthdayRule(today),
  ];
}
