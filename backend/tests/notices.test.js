import { beforeEach, describe, expect, it } from 'vitest';
import { addCalendarDays } from '../src/utils/time.js';
import { bookSlot, insertSlot, withdrawSlot } from './support/appointments.js';
import { insertFuelFee, insertTicket } from './support/bills.js';
import { createMemberClient } from './support/clients.js';
import { TODAY } from './support/clock.js';
import { insertLicence } from './support/licences.js';
import { openPayment } from './support/payments.js';
import { storeRecords } from './support/records.js';
import { insertVehicle } from './support/vehicles.js';

let client;
let ownerRef;

beforeEach(async () => {
  client = await createMemberClient();
  ownerRef = client.userRef;
});

const getSummary = async () => (await client.get('/summary').expect(200)).body;
const listNoticeTypes = async () => (await getSummary()).notices.map(({ type }) => type);

it('ranks notices by consequence, whatever their dates', async () => {
  await insertFuelFee({ ownerRef, dueDate: '2025-07-31' });
  await insertVehicle({ ownerRef, nextInspection: '2026-01-01' });
  await insertTicket({ ownerRef, dueDate: '2026-07-14' });
  await insertLicence({ ownerRef, status: 'suspended' });
  const slot = await insertSlot({ type: 'bus_training' });
  await bookSlot(client, slot);
  await withdrawSlot(slot);

  expect(await listNoticeTypes()).toEqual([
    'licence_suspended',
    'ticket_overdue',
    'appointment_withdrawn',
    'inspection_overdue',
    'fuel_fee_overdue',
  ]);
});

it('groups 22 inspections under the earliest, after an expiring licence', async () => {
  const vehicles = Array.from({ length: 22 }, (_, index) => ({
    ownerRef,
    kind: 'car',
    plate: `KLA-${1000 + index}`,
    nextInspection: addCalendarDays(TODAY, 22 - index),
  }));
  await storeRecords('vehicles', vehicles);
  await insertLicence({ ownerRef, expiresAt: '2026-08-14' });

  const { notices } = await getSummary();

  expect(notices).toMatchObject([
    { type: 'licence_expiring' },
    { type: 'inspection_due', count: 22, screen: 'Mileage', plate: 'KLA-1021', date: '2026-07-16' },
  ]);
  expect(notices[1].vehicles).toMatchObject(vehicles.toReversed());
});

it('groups open payments', async () => {
  await openPayment(client, [await insertTicket({ ownerRef })]);
  await openPayment(client, [await insertTicket({ ownerRef })]);

  expect((await getSummary()).notices).toMatchObject([{ type: 'payment_processing', count: 2 }]);
});

it('counts the tickets that are due on the earliest date', async () => {
  for (const dueDate of ['2026-07-20', '2026-07-16', '2026-07-16']) {
    await insertTicket({ ownerRef, dueDate });
  }

  expect((await getSummary()).notices).toMatchObject([{ count: 3, date: '2026-07-16', countOnDate: 2 }]);
});

describe('an inspection booking', () => {
  async function bookInspection(nextInspection) {
    const { plate } = await insertVehicle({ ownerRef, plate: 'ABC-1234', nextInspection });
    const slot = await insertSlot({ type: 'inspection', slotStart: '2026-07-20 09:30' });
    await bookSlot(client, slot, { plate, kind: 'car' });
    return slot;
  }

  it("replaces the vehicle's notice, and names its plate", async () => {
    await bookInspection('2026-07-25');

    expect((await getSummary()).notices).toMatchObject([{ type: 'appointment_upcoming', plate: 'ABC-1234' }]);
  });

  it("replaces the vehicle's reminder date", async () => {
    await bookInspection('2026-07-25');

    expect((await getSummary()).upcomingDates).toMatchObject([{ type: 'appointment' }, { type: 'birthday' }]);
  });

  it('keeps the notice if it is after the deadline', async () => {
    await bookInspection('2026-06-19');

    expect(await listNoticeTypes()).toEqual(['inspection_due', 'appointment_upcoming']);
  });

  it('keeps the notice of a motorcycle with the same plate', async () => {
    await insertVehicle({ ownerRef, kind: 'motorcycle', plate: 'ABC-1234', nextInspection: '2026-07-25' });

    await bookInspection('2026-07-25');

    expect((await getSummary()).notices[0]).toMatchObject({ type: 'inspection_due', kind: 'motorcycle', count: 1 });
  });

  it('restores the notice when the office withdraws it', async () => {
    await withdrawSlot(await bookInspection('2026-07-25'));

    expect(await listNoticeTypes()).toEqual(['appointment_withdrawn', 'inspection_due']);
  });
});
