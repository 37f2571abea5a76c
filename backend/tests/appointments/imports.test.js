import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  getSeatsLeft,
  insertSlot,
  listAppointments,
  postAppointment,
  setUpBooking,
  withdrawSlot,
} from '../support/appointments.js';
import { createGuestClient } from '../support/clients.js';
import { insertOffice } from '../support/offices.js';
import { putRecords, storeRecord } from '../support/records.js';

const getAppointment = async ({ client, appointment }) => (await client.get(`/appointments/${appointment.id}`)).body;

describe('importing slots', () => {
  it('cancels the bookings of a withdrawn slot', async () => {
    const booking = await setUpBooking();

    await withdrawSlot({ ...booking.slot, capacity: 0 });

    expect(await getAppointment(booking)).toMatchObject({ status: 'cancelled', cancellationReason: 'slot_withdrawn' });
  });

  it('reopens a withdrawn slot with all its seats', async () => {
    const { slot } = await setUpBooking({ capacity: 3 });
    await withdrawSlot(slot);
    await withdrawSlot(slot);

    await storeRecord('slots', { ...slot, voidedAt: null });

    expect(await getSeatsLeft(slot)).toBe(3);
  });

  it('leaves no booking on a slot that is withdrawn while people book it', async () => {
    const slot = await insertSlot({ capacity: 20 });
    const clients = await Array.fromAsync({ length: 20 }, () => createGuestClient());

    await Promise.all([...clients.map((client) => postAppointment(client, slot)), withdrawSlot(slot)]);

    expect((await Promise.all(clients.map((client) => listAppointments(client)))).flat()).toEqual([]);
  });

  it('keeps the bookings when the capacity changes', async () => {
    const { slot } = await setUpBooking({ capacity: 3 });

    await storeRecord('slots', { ...slot, capacity: 1 });

    expect(await getSeatsLeft(slot)).toBe(0);
  });

  it('rejects a capacity below the bookings', async () => {
    const { slot } = await setUpBooking();

    const { body } = await putRecords('slots', [{ ...slot, capacity: 0 }]).expect(400);

    expect(body.message).toContain('capacity: expected at least 1');
  });

  it.each([
    ['slotStart', '2026-07-21 09:30'],
    ['type', 'licence_moto'],
    ['officeId', 'other'],
  ])("rejects a change of a booked slot's %s", async (field, value) => {
    await insertOffice({ id: 'other' });
    const { slot } = await setUpBooking();

    const { body } = await putRecords('slots', [{ ...slot, [field]: value }]).expect(400);

    expect(body.message).toContain(`${field}: cannot change once the slot has appointments`);
  });

  it('moves a slot that nobody has booked', async () => {
    const slot = await insertSlot();

    expect((await putRecords('slots', [{ ...slot, slotStart: '2026-07-21 09:30' }])).status).toBe(200);
  });
});

describe('importing attendance', () => {
  const putAttendance = (appointmentId, status = 'attended') => putRecords('attendance', [{ appointmentId, status }]);

  it.each(['attended', 'no_show'])('sets the status %s', async (status) => {
    const booking = await setUpBooking({ slotStart: '2026-07-15 10:10' });

    await putAttendance(booking.appointment.id, status).expect(200);

    expect((await getAppointment(booking)).status).toBe(status);
  });

  it('keeps the status when the slot is withdrawn afterwards', async () => {
    const booking = await setUpBooking({ slotStart: '2026-07-15 10:10' });
    await putAttendance(booking.appointment.id);

    await withdrawSlot(booking.slot);

    expect((await getAppointment(booking)).status).toBe('attended');
  });

  it('rejects a cancelled booking', async () => {
    const { client, appointment } = await setUpBooking();
    await client.delete(`/appointments/${appointment.id}`);

    const { body } = await putAttendance(appointment.id).expect(400);

    expect(body.message).toContain('appointmentId: the appointment was cancelled (by_user)');
  });

  it('rejects a booking that can still be cancelled', async () => {
    const { appointment } = await setUpBooking({ slotStart: '2199-01-01 09:00' });

    const { body } = await putAttendance(appointment.id).expect(400);

    expect(body.message).toContain('starts in more than 24 hours');
  });

  it.each([
    ['a malformed', 'A-17', 'expected a UUID'],
    ['an unknown', randomUUID(), 'matches no record in appointments'],
  ])('rejects %s appointmentId', async (_case, appointmentId, expectedReason) => {
    const { body } = await putAttendance(appointmentId).expect(400);

    expect(body.message).toContain(`appointmentId: ${expectedReason}`);
  });
});
