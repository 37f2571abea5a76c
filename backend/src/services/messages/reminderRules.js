import { and, between, count, eq, gt, isNull, lt, min, sql, sum } from 'drizzle-orm';
import { INSPECTION_NOTICE_DAY_COUNT } from '../../../shared/inspections.js';
import { appointments, slots, vehicles } from '../../db/schema/index.js';
import { getNextBirthday } from '../../utils/birthday.js';
import { addCalendarDays, getTaipeiDate, TAIPEI_OFFSET } from '../../utils/time.js';
import { deriveBillState } from '../bills/billState.js';
import { FUEL_FEE, TICKET } from '../bills/billTypes.js';
import { createAppointmentRule } from './appointmentMessages.js';
import { getEventStart } from './insertMessages.js';

const BILL_REMINDER_DAY_COUNT = 7;
const LEAP_DAY = '2000-02-29';

/**
 * @typedef {import('./insertMessages.js').MessageRule & { recordTypes?: string[] }} ReminderRule
 *   With `recordTypes`, the rule runs again only on a new day, or after an import has changed people or one of them.
 */

/**
 * Returns a rule with one message for all the rows of `source` that have the same owner and `date`.
 * `aggregates` are the message's params, besides `itemCount`.
 */
function createDateRule({ source, ownerRef, date, condition, aggregates, ...properties }) {
  const paramEntries = Object.entries({ itemCount: count(), ...aggregates });
  const paramColumns = paramEntries.map(([name, value]) => sql`${value} as ${sql.identifier(name)}`);
  const eventStart = getEventStart(sql`batch.date`);
  return {
    source: sql`(
      select ${ownerRef} as owner_ref, ${date} as date, ${sql.join(paramColumns, sql`, `)}
      from ${source} where ${condition} group by 1, 2
    ) batch`,
    // Matches by date, not by ID: stored reminders include those that have the ID of a single bill or vehicle.
    condition: sql`not exists (
      select from messages
      where owner_ref = batch.owner_ref and event_start = ${eventStart} and starts_with(id, ${`${properties.type}-`})
    )`,
    ownerRef: sql`batch.owner_ref`,
    key: [sql`batch.date`],
    params: Object.fromEntries(paramEntries.map(([name]) => [name, sql`batch.${sql.identifier(name)}`])),
    eventStart,
    ...properties,
  };
}

function createBillRule(billType, properties, today) {
  const { name, table, keyField } = billType;
  const { ledger, fields } = deriveBillState(billType, table.ownerRef);
  return createDateRule({
    type: `${name}_due`,
    source: sql`${table} cross join lateral ${ledger}`,
    condition: and(
      between(table.dueDate, today, addCalendarDays(today, BILL_REMINDER_DAY_COUNT)),
      gt(fields.balance, 0),
    ),
    ownerRef: table.ownerRef,
    date: table.dueDate,
    aggregates: {
      [keyField]: min(table[keyField]),
      plate: min(table.plate),
      balance: sum(fields.balance),
      dueDate: table.dueDate,
    },
    ...properties,
  });
}

function createInspectionRule(today) {
  return createDateRule({
    type: 'inspection_due',
    recordTypes: ['vehicles'],
    source: vehicles,
    condition: and(
      between(vehicles.nextInspection, today, addCalendarDays(today, INSPECTION_NOTICE_DAY_COUNT)),
      isNull(vehicles.voidedAt),
    ),
    ownerRef: vehicles.ownerRef,
    date: vehicles.nextInspection,
    aggregates: { plate: min(vehicles.plate), nextInspection: vehicles.nextInspection },
    isNationalOnly: true,
    screen: 'InspectionBooking',
  });
}

function createUpcomingAppointmentRule(now, today) {
  const endOfTomorrow = new Date(`${addCalendarDays(today, 2)}T00:00${TAIPEI_OFFSET}`);
  const condition = and(eq(appointments.status, 'booked'), lt(slots.slotStart, endOfTomorrow));
  return createAppointmentRule({ type: 'appointment_upcoming', condition, eventStart: slots.slotStart }, now);
}

function createBirthdayRule(today) {
  const [year, month, day] = today.split('-').map(Number);
  const birthDays = getNextBirthday(LEAP_DAY, today) === today ? [day, 29] : [day];
  return {
    type: 'birthday',
    recordTypes: [],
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
 * @returns {ReminderRule[]}
 */
export function createReminderRules(now) {
  const today = getTaipeiDate(now);
  return [
    createBillRule(TICKET, { recordTypes: ['tickets', 'refunds'], screen: 'Tickets' }, today),
    createBillRule(
      FUEL_FEE,
      { recordTypes: ['fuel-fees', 'refunds'], screen: 'FuelFees', isNationalOnly: true },
      today,
    ),
    createInspectionRule(today),
    createUpcomingAppointmentRule(now, today),
    createBirthdayRule(today),
  ];
}
