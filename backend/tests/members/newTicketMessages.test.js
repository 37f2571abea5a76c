import { expect, it } from 'vitest';
import { buildTicket, insertTicket, updateTicket } from '../support/bills.js';
import { createMemberClient } from '../support/clients.js';
import { listMessages } from '../support/members.js';
import { payBills } from '../support/payments.js';
import { runScript, writeTemporaryFile } from '../support/processes.js';
import { storeRecords } from '../support/records.js';
import { config } from '../support/testApp.js';

it('describes a new ticket in both languages', async () => {
  const client = await createMemberClient();

  await insertTicket({
    ownerRef: client.userRef,
    ticketNo: 'A01K7M302',
    offence: '違規停車',
    offenceEn: 'Illegal parking',
    amount: 1200,
    dueDate: '2026-08-03',
  });

  expect(await listMessages(client)).toMatchObject([
    {
      body: '違規停車，罰鍰 NT$1,200。繳納期限是 2026 年 8 月 3 日，單號 A01K7M302。',
      bodyEn: 'Illegal parking: NT$1,200, due on 3 August 2026. The ticket number is A01K7M302.',
      eventStart: '2026-08-03T01:00:00.000Z',
      screen: 'Tickets',
    },
  ]);
});

it("creates one message for all of a member's tickets in an import", async () => {
  const client = await createMemberClient();

  await storeRecords(
    'tickets',
    [900, 1600].map((amount) => buildTicket({ ownerRef: client.userRef, amount })),
  );

  expect(await listMessages(client)).toMatchObject([
    { titleEn: 'You have 2 new tickets', bodyEn: expect.stringContaining('NT$2,500') },
  ]);
});

it('creates no second message for an updated ticket', async () => {
  const client = await createMemberClient();
  const ticket = await insertTicket({ ownerRef: client.userRef });

  await updateTicket(ticket, { amount: 1200 });

  expect(await listMessages(client)).toHaveLength(1);
});

it('creates a message for the driver that a ticket is reassigned to', async () => {
  const [owner, driver] = [await createMemberClient(), await createMemberClient()];
  const ticket = await insertTicket({ ownerRef: owner.userRef });

  await updateTicket(ticket, { ownerRef: driver.userRef });

  expect(await listMessages(driver)).toHaveLength(1);
});

it('creates another message when a ticket is reassigned back', async () => {
  const [owner, driver] = [await createMemberClient(), await createMemberClient()];
  const ticket = await insertTicket({ ownerRef: owner.userRef });
  await updateTicket(ticket, { ownerRef: driver.userRef });

  await updateTicket(ticket, { ownerRef: owner.userRef });

  expect(await listMessages(owner)).toHaveLength(2);
});

it('creates no other message when a ticket is reassigned back to the member who paid it', async () => {
  const [owner, driver] = [await createMemberClient(), await createMemberClient()];
  const ticket = await insertTicket({ ownerRef: owner.userRef });
  await payBills(owner, [ticket]);
  await updateTicket(ticket, { ownerRef: driver.userRef });

  await updateTicket(ticket, { ownerRef: owner.userRef });

  expect(await listMessages(owner)).toHaveLength(1);
});

it('names the balance to the new owner of a partly paid ticket', async () => {
  const [owner, driver] = [await createMemberClient(), await createMemberClient()];
  const ticket = await insertTicket({ ownerRef: owner.userRef, amount: 900 });
  const { paidAt, receiptNo } = await payBills(owner, [ticket]);

  await updateTicket(ticket, { ownerRef: driver.userRef, amount: 1400, paidAt, receiptNo });

  expect(await listMessages(driver)).toMatchObject([{ bodyEn: expect.stringContaining('NT$500') }]);
});

it('names the balance of a ticket that arrives partly paid', async () => {
  const client = await createMemberClient();

  await insertTicket({ ownerRef: client.userRef, amount: 1400, paidAt: '2026-07-10', paidAmount: 900 });

  expect(await listMessages(client)).toMatchObject([{ bodyEn: expect.stringContaining('NT$500') }]);
});

it('creates a message each time a ticket is withdrawn or restored', async () => {
  const client = await createMemberClient();
  const ticket = await insertTicket({ ownerRef: client.userRef });

  for (const voidedAt of ['2026-07-10', null, '2026-07-10']) {
    await updateTicket(ticket, { voidedAt });
  }

  expect((await listMessages(client)).map((message) => message.titleEn)).toEqual([
    'A ticket was withdrawn',
    'You have a new ticket',
    'A ticket was withdrawn',
    'You have a new ticket',
  ]);
});

it.each(['paidAt', 'voidedAt'])('creates no message for a ticket with %s', async (field) => {
  const client = await createMemberClient();

  await insertTicket({ ownerRef: client.userRef, [field]: '2026-07-10' });

  expect(await listMessages(client)).toEqual([]);
});

it.each([
  [1, []],
  [0, ['--no-notify']],
])('creates %i messages when the import command has the flags %j', async (expectedCount, flags) => {
  const client = await createMemberClient();
  const filePath = writeTemporaryFile('tickets.json', JSON.stringify([buildTicket({ ownerRef: client.userRef })]));

  const { output } = await runScript('src/commands/import.js', {
    args: ['tickets', filePath, ...flags],
    environment: { DATABASE_URL: config.databaseUrl, NATIONAL_ID_HMAC_KEY: config.nationalIdHmacKey },
  });

  expect(output).toContain('1 inserted');
  expect(await listMessages(client)).toHaveLength(expectedCount);
});
