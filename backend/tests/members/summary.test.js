import { expect, it } from 'vitest';
import { addCalendarDays } from '../../src/utils/time.js';
import { bookSlot, insertSlot } from '../support/appointments.js';
import { buildTicket, insertFuelFee, insertTicket } from '../support/bills.js';
import { createGuestClient, createMemberClient } from '../support/clients.js';
import { TODAY } from '../support/clock.js';
import { COMPANY_ID } from '../support/people.js';
import { storeRecords } from '../support/records.js';
import { insertVehicle } from '../support/vehicles.js';

const getSummary = async (client) => (await client.get('/summary').expect(200)).body;

it('lists each upcoming date once, earliest first', async () => {
  const client = await createMemberClient({ birthDate: '1989-07-02' });
  const ownerRef = client.userRef;
  await storeRecords(
    'tickets',
    ['2026-07-14', '2026-08-01', '2026-08-01'].map((dueDate) => buildTicket({ ownerRef, dueDate })),
  );
  await insertFuelFee({ ownerRef, dueDate: '2026-07-31' });
  await insertVehicle({ ownerRef, nextInspection: '2026-12-01' });
  await bookSlot(client, await insertSlot({ slotStart: '2026-07-20T07:30:00+08:00' }));

  expect((await getSummary(client)).upcomingDates).toEqual([
    { type: 'appointment', date: '2026-07-20' },
    { type: 'fuel_fee_due', date: '2026-07-31' },
    { type: 'ticket_due', date: '2026-08-01' },
    { type: 'inspection_due', date: '2026-12-01' },
    { type: 'birthday', date: '2027-07-02' },
  ]);
});

it('lists the nearest 60 dates', async () => {
  const client = await createMemberClient();
  const dueDates = Array.from({ length: 70 }, (_, index) => addCalendarDays(TODAY, index));
  await storeRecords(
    'tickets',
    dueDates.map((dueDate) => buildTicket({ ownerRef: client.userRef, dueDate })),
  );

  const { upcomingDates } = await getSummary(client);

  expect(upcomingDates.map(({ date }) => date)).toEqual(dueDates.slice(0, 60));
});

it("lists only a company's ticket dates", async () => {
  const client = await createMemberClient({ nationalId: COMPANY_ID });
  await insertTicket({ ownerRef: client.userRef });
  await insertFuelFee({ ownerRef: client.userRef });
  await insertVehicle({ ownerRef: client.userRef, nextInspection: '2026-12-01' });

  expect((await getSummary(client)).upcomingDates).toMatchObject([{ type: 'ticket_due' }]);
});

it('has no locale until the member chooses one', async () => {
  const { preferences } = await getSummary(await createMemberClient());

  expect(preferences).toEqual({ pushOptIn: true, reminderOptIn: true });
});

it.each(['unreadCount', 'preferences'])('gives a guest no %s', async (field) => {
  expect(await getSummary(await createGuestClient())).not.toHaveProperty(field);
});

it('gives a guest the due dates without the birthday', async () => {
  const guest = await createGuestClient();
  await insertTicket({ ownerRef: guest.userRef, dueDate: '2026-08-31' });

  expect((await getSummary(guest)).upcomingDates).toEqual([{ type: 'ticket_due', date: '2026-08-31' }]);
});
