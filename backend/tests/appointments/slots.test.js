import { describe, expect, it } from 'vitest';
import { bookSlot, insertSlot } from '../support/appointments.js';
import { createGuestClient } from '../support/clients.js';
import { insertOffice } from '../support/offices.js';
import { api } from '../support/testApp.js';

async function listSlots(query) {
  return (
    await api
      .get('/slots')
      .query({ type: 'licence_car', ...query })
      .expect(200)
  ).body.items;
}

describe('GET /slots with an officeId', () => {
  it('lists open and full slots with their seats left, earliest first', async () => {
    const openSlot = await insertSlot({ slotStart: '2026-07-21 09:00', capacity: 3 });
    const { officeId } = openSlot;
    const fullSlot = await insertSlot({ officeId, slotStart: '2026-07-20 09:00', capacity: 0 });
    await bookSlot(await createGuestClient(), openSlot);

    expect(await listSlots({ officeId })).toMatchObject([
      { id: fullSlot.id, seatsLeft: 0 },
      { id: openSlot.id, seatsLeft: 2 },
    ]);
  });

  it.each([
    ['has started', { slotStart: '2026-07-15 10:00' }],
    ['is withdrawn', { voidedAt: '2026-07-14' }],
    ['has another type', { type: 'licence_moto' }],
  ])('leaves out a slot that %s', async (_case, overrides) => {
    const { officeId } = await insertSlot(overrides);

    expect(await listSlots({ officeId })).toEqual([]);
  });
});

describe('GET /slots without an officeId', () => {
  it('lists the first open slot of each office, earliest first', async () => {
    const { id: officeId } = await insertOffice({ name: '士林監理站' });
    await insertSlot({ officeId, slotStart: '2026-07-16 09:00', capacity: 0 });
    const shilinSlot = await insertSlot({ officeId, slotStart: '2026-07-22 09:00' });
    await insertSlot({ officeId, slotStart: '2026-07-23 09:00' });
    const keelung = await insertOffice({ name: '基隆監理站' });
    const keelungSlot = await insertSlot({ officeId: keelung.id, slotStart: '2026-07-20 09:00' });

    expect(await listSlots()).toMatchObject([
      { id: keelungSlot.id, office: { name: '基隆監理站' } },
      { id: shilinSlot.id, office: { name: '士林監理站' } },
    ]);
  });

  it('names a full office, but not an open one or one without slots of the type', async () => {
    const fullSlot = await insertSlot({ type: 'bus_training', capacity: 0 });
    await insertSlot({ type: 'bus_training', capacity: 1 });
    await insertSlot({ type: 'licence_car', capacity: 0 });

    const { body } = await api.get('/slots').query({ type: 'bus_training' });

    expect(body.fullOfficeIds).toEqual([fullSlot.officeId]);
  });

  it('leaves out an office whose slots are all full', async () => {
    await insertSlot({ capacity: 0 });

    expect(await listSlots()).toEqual([]);
  });
});
