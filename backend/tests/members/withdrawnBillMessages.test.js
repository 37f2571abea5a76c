import { expect, it } from 'vitest';
import { insertFuelFee, insertTicket, updateTicket } from '../support/bills.js';
import { createMemberClient } from '../support/clients.js';
import { TODAY } from '../support/clock.js';
import { storeRecord, storeRecords } from '../support/records.js';

async function listWithdrawalMessages(client) {
  const { items } = (await client.get('/messages').expect(200)).body;
  return items.filter((message) => message.titleEn.includes('withdrawn'));
}

it('tells a member once that a ticket was withdrawn', async () => {
  const client = await createMemberClient();
  const ticket = await insertTicket({ ownerRef: client.userRef });

  await updateTicket(ticket, { voidedAt: TODAY });
  await updateTicket(ticket, { voidedAt: '2026-07-14' });

  expect(await listWithdrawalMessages(client)).toMatchObject([
    { title: '罰單已撤銷', body: expect.stringContaining(ticket.ticketNo) },
  ]);
});

it('sends one message for all the tickets that an import withdraws', async () => {
  const client = await createMemberClient();
  const tickets = [await insertTicket({ ownerRef: client.userRef }), await insertTicket({ ownerRef: client.userRef })];
  const withdrawnTickets = tickets.map((ticket) => ({ ...ticket, voidedAt: TODAY }));

  await storeRecords('tickets', withdrawnTickets);

  expect(await listWithdrawalMessages(client)).toMatchObject([{ titleEn: '2 tickets were withdrawn' }]);
});

it('tells a member that a fuel fee was withdrawn', async () => {
  const client = await createMemberClient();
  const fuelFee = await insertFuelFee({ ownerRef: client.userRef });

  await storeRecord('fuel-fees', { ...fuelFee, voidedAt: TODAY });

  expect(await listWithdrawalMessages(client)).toMatchObject([{ screen: 'FuelFees' }]);
});

it('sends no message for a ticket that arrives already withdrawn', async () => {
  const client = await createMemberClient();

  await insertTicket({ ownerRef: client.userRef, voidedAt: TODAY });

  expect(await listWithdrawalMessages(client)).toEqual([]);
});
