import { insertOffice } from './offices';
import { authorityClient, generateKey, getRelativeDate, putRecords } from './records';

const HOUR_MS = 60 * 60 * 1000;

export const getSlotStart = (dayOffset, time = '09:30') => `${getRelativeDate(dayOffset)}T${time}:00+08:00`;

export const getSlotStartInHours = (hourCount) => new Date(Date.now() + hourCount * HOUR_MS).toISOString();

/** By default a car test with three seats, in five days at 09:30. */
export async function insertSlot(office, fields = {}) {
  const slot = {
    id: generateKey(),
    type: 'licence_car',
    officeId: office.id,
    slotStart: getSlotStart(5),
    capacity: 3,
    ...fields,
  };
  await putRecords('slots', [slot]);
  return slot;
}

export const withdrawSlot = (slot) => putRecords('slots', [{ ...slot, voidedAt: getRelativeDate(0) }]);

/** Books as `person` would on another phone, and returns the appointment. `fields` go in the request. */
export async function bookSlot({ username, password }, slot, fields) {
  const { data: session } = await authorityClient.post('/session', { mode: 'member', username, password });
  const headers = { Authorization: `Bearer ${session.token}` };
  return (await authorityClient.post('/appointments', { slotId: slot.id, ...fields }, { headers })).data;
}

/** Books a new slot, at a new office unless `office` is given. Other options are the slot's fields. */
export async function insertBooking(person, { office: givenOffice, plate, ...slotFields } = {}) {
  const office = givenOffice ?? (await insertOffice());
  const slot = await insertSlot(office, slotFields);
  return { office, slot, appointment: await bookSlot(person, slot, { plate }) };
}

/** The appointment must start within 24 hours. */
export const recordAttendance = ({ id }, status) => putRecords('attendance', [{ appointmentId: id, status }]);
