import { describe, expect, it } from 'vitest';
import { bookSlot, insertSlot, listAppointments, postAppointment, setUpBooking } from '../support/appointments.js';

describe("a slot at the time of one of the person's bookings", () => {
  it('is refused for another type', async () => {
    const { client, slot } = await setUpBooking();

    const response = await postAppointment(
      client,
      await insertSlot({ type: 'licence_moto', slotStart: slot.slotStart }),
    );

    expect([response.status, response.body.code]).toEqual([409, 'time_conflict']);
  });

  it('can replace that booking at another office', async () => {
    const { client, slot, appointment } = await setUpBooking();
    const otherSlot = await insertSlot({ slotStart: slot.slotStart });

    expect((await postAppointment(client, otherSlot, { replacesId: appointment.id })).status).toBe(201);
  });

  it('leaves the booking that it was to replace as it is', async () => {
    const { client, appointment } = await setUpBooking({ slotStart: '2026-07-20 09:00' });
    await bookSlot(client, await insertSlot({ type: 'licence_moto', slotStart: '2026-07-21 09:00' }));

    await postAppointment(client, await insertSlot({ slotStart: '2026-07-21 09:00' }), {
      replacesId: appointment.id,
    }).expect(409);

    expect(await listAppointments(client)).toContainEqual(appointment);
  });
});

describe('cancelling a booking whose time was changed', () => {
  async function setUpChange() {
    const { client, appointment } = await setUpBooking();
    const replacement = await bookSlot(client, await insertSlot(), { replacesId: appointment.id });
    return { client, replacement, cancelOriginal: () => client.delete(`/appointments/${appointment.id}`) };
  }

  it('is refused, and names the new booking', async () => {
    const { replacement, cancelOriginal } = await setUpChange();

    const { body } = await cancelOriginal().expect(409);

    expect(body).toEqual({ code: 'appointment_replaced', message: expect.stringContaining(replacement.id) });
  });

  it('succeeds once the new booking is cancelled too', async () => {
    const { client, replacement, cancelOriginal } = await setUpChange();
    await client.delete(`/appointments/${replacement.id}`);

    expect((await cancelOriginal()).status).toBe(200);
  });
});
