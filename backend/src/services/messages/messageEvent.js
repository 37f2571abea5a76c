import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { messages } from '../../db/schema/index.js';
import { getTaipeiDate, TAIPEI_OFFSET } from '../../utils/time.js';
import { buildTaipeiDate } from '../bills/billAccounts.js';
import { deriveBillState } from '../bills/billState.js';
import { FUEL_FEE, TICKET } from '../bills/billTypes.js';
import { getEventStart } from './insertMessages.js';

const KEY_LENGTH = 12;
const ANNOUNCED_DATE = buildTaipeiDate(sql`messages.event_start`);

/** The announced date while a bill is owed for it, else the corrected due date of the bill that the message names. */
function selectBillEventStart(billType) {
  const { table, keyField } = billType;
  const { ledger, fields } = deriveBillState(billType, table.ownerRef);
  const selectDueDate = (condition) => sql`(
    select ${table.dueDate} from ${table} cross join lateral ${ledger}
    where ${table.ownerRef} = messages.owner_ref and ${condition} and ${fields.balance} > 0 limit 1
  )`;
  return getEventStart(sql`coalesce(
    ${selectDueDate(sql`${table.dueDate} = ${ANNOUNCED_DATE}`)},
    ${selectDueDate(sql`${table[keyField]} = messages.params ->> ${keyField}::text`)}
  )`);
}

/** For a query on `messages`: when the event starts according to today's records, or null if it no longer applies. */
export const CURRENT_EVENT_START = sql`case
  when messages.event_start is null then null
  when messages.screen = 'Tickets' then ${selectBillEventStart(TICKET)}
  when messages.screen = 'FuelFees' then ${selectBillEventStart(FUEL_FEE)}
  when messages.screen = 'InspectionBooking' then (
    select messages.event_start from vehicles
    where owner_ref = messages.owner_ref and next_inspection = ${ANNOUNCED_DATE} and voided_at is null limit 1
  )
  when messages.appointment_id is not null then (
    select messages.event_start from appointments where id = messages.appointment_id and status <> 'cancelled'
  )
  else messages.event_start
end`.mapWith(messages.eventStart);

const computeKey = (...values) => hash('sha256', JSON.stringify(values)).slice(0, KEY_LENGTH);

/** Returns the API's `event` for a row of `messages`, where `startAt` is its CURRENT_EVENT_START. */
export function buildMessageEvent(message, startAt) {
  const { id, ownerRef, screen, appointmentId, title, titleEn, body, bodyEn } = message;
  if (appointmentId) {
    return { key: appointmentId, startAt, isAllDay: false };
  }
  const midnight = new Date(`${getTaipeiDate(startAt)}T00:00${TAIPEI_OFFSET}`);
  if (screen) {
    return { key: computeKey(ownerRef, screen, midnight), startAt: midnight, isAllDay: true };
  }
  // An imported date without a time is stored as midnight, which is also what spreadsheets append to one.
  const isAllDay = startAt.getTime() === midnight.getTime();
  return { key: computeKey(id, startAt, title, titleEn, body, bodyEn), startAt, isAllDay };
}
