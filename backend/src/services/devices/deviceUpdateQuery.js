import { eq, sql } from 'drizzle-orm';
import { isInBatch } from '../../db/batchLoader.js';
import { devices, people, preferences, ticketMarkers } from '../../db/schema/index.js';
import { buildTaipeiDate } from '../bills/billAccounts.js';
import { deriveBillState } from '../bills/billState.js';
import { FUEL_FEE, TICKET } from '../bills/billTypes.js';
import { VEHICLE_COLUMNS } from '../vehicleService.js';
import { isValidDeviceOfPerson } from './deviceValidity.js';
import { selectLatestTicket, selectUnreadMessages } from './markers.js';

const isMember = sql`${devices.mode} = 'member'`;
const isNational = sql`not ${people.isForeignOrEntity}`;

function selectDueDates(billType, isAllowed = sql`true`) {
  const { table } = billType;
  const { ledger, isSettled } = deriveBillState(billType, devices.userRef);
  return sql`array(
    select ${table.dueDate}::text from ${table} cross join lateral ${ledger}
    where ${isAllowed} and ${table.ownerRef} = ${devices.userRef}
      and ${table.dueDate} >= ${sql.placeholder('today')} and not ${isSettled})`;
}

const IS_BOOKED_BY_DEADLINE = sql`exists (
  select from appointments join slots on slots.id = appointments.slot_id
  where (appointments.owner_ref, appointments.kind, appointments.plate) = (vehicles.owner_ref, vehicles.kind, vehicles.plate)
    and status = 'booked' and slot_start > ${sql.placeholder('now')}
    and ${buildTaipeiDate(sql`slot_start`)} <= ${VEHICLE_COLUMNS.inspectionDeadline})`;

// These must equal the summary's `upcomingDates`, which take one query for each type.
const DATES_BY_TYPE = {
  ticket_due: selectDueDates(TICKET),
  fuel_fee_due: selectDueDates(FUEL_FEE, isNational),
  inspection_due: sql`array(
    select next_inspection::text from vehicles
    where ${isNational} and owner_ref = ${devices.userRef} and voided_at is null
      and not (${isMember} and ${IS_BOOKED_BY_DEADLINE}))`,
  appointment: sql`array(
    select ${buildTaipeiDate(sql`slot_start`)}::text
    from appointments join slots on slots.id = appointments.slot_id
    where ${isNational} and owner_ref = ${devices.userRef} and status = 'booked'
      and slot_start > ${sql.placeholder('now')} and (${isMember} or appointments.type <> 'inspection'))`,
};

/** Selects each valid device of a batch with all that its response needs. Also takes `now`, `today` and `idleCutoff`. */
export function prepareDeviceUpdateQuery(database) {
  return database
    .select({
      id: devices.id,
      mode: devices.mode,
      pollTokenHash: devices.pollTokenHash,
      lastUsedAt: devices.lastUsedAt,
      birthDate: people.birthDate,
      pushOptIn: preferences.pushOptIn,
      reminderOptIn: preferences.reminderOptIn,
      ticketMarker: sql`(select imported_at from ${selectLatestTicket(devices.userRef)})`.mapWith(
        ticketMarkers.importedAt,
      ),
      // Of repeated keys, JSON.parse keeps the last.
      receivedAtByType: sql`(
        select json_object_agg(coalesce(type, ''), received_at order by received_at)
        from ${selectUnreadMessages(devices.userRef)} where ${isMember})`,
      datesByType: DATES_BY_TYPE,
    })
    .from(devices)
    .innerJoin(people, isValidDeviceOfPerson)
    .leftJoin(preferences, eq(preferences.userRef, devices.userRef))
    .where(isInBatch(devices.pollTokenHash))
    .prepare('select_device_updates');
}
