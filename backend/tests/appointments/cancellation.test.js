import { describe, expect, it } from 'vitest';
import { bookSlot, getSeatsLeft, setUpBooking } from '../support/appointments.js';
import { createGuestClient } from '../support/clients.js';
import { clock } from '../support/clock.js';

const cancelBooking = ({ client, appointment }) => client.delete(`/appointments/${appointment.id}`);

describe('DELETE /appointments/{id}', () => {
  it('cancels exactly 24 hours before the start', async () => {
    const booking = await setUpBooking({ slotStart: '2026-07-16 10:10' });
    clock.setTime('2026-07-15T10:10:00.000+08:00');

    const response = await cancelBooking(booking);

    expect(response.body).toMatchObject({ status: 'cancelled', cancellationReason: 'by_user' });
  });

  it('rejects a cancellation one millisecond later', async () => {
    const booking = await setUpBooking({ slotStart: '2026-07-16 10:10' });
    clock.setTime('2026-07-15T10:10:00.001+08:00');

    const response = await cancelBooking(booking);

    expect([response.status, response.body.code]).toEqual([409, 'cancellation_closed']);
  });

  it('frees the seat once for concurrent repeats', async () => {
    const booking = await setUpBooking({ capacity: 2 });
    await bookSlot(await createGuestClient(), booking.slot);

    await Promise.all(Array.from({ length: 5 }, () => cancelBooking(booking).expect(200)));

    expect(await getSeatsLeft(booking.slot)).toBe(1);
  });

  it('lets the person book the slot again', async () => {
    const booking = await setUpBooking({ capacity: 1 });
    await cancelBooking(booking);

    const appointment = await bookSlot(booking.client, booking.slot);

    expect(appointment.status).toBe('booked');
  });

  it("responds 404 for another person's appointment", async () => {
    const { appointment } = await setUpBooking();

    expect((await cancelBooking({ client: await createGuestClient(), appointment })).status).toBe(404);
  });
});
