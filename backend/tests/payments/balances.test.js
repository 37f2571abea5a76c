import { describe, expect, it } from 'vitest';
import { getTicket, insertFuelFee, listTickets, updateTicket } from '../support/bills.js';
import { createGuestClient } from '../support/clients.js';
import { clock, TODAY } from '../support/clock.js';
import { listExportedItems } from '../support/exports.js';
import {
  getPayment,
  openPayment,
  payBills,
  sendCallback,
  setUpOpenPayment,
  setUpPaidTicket,
  setUpUnpaidTicket,
} from '../support/payments.js';

const YESTERDAY = '2026-07-14';
const TOMORROW = '2026-07-16';
const STORE_PAYMENT = { paidAt: TODAY, receiptNo: 'STORE-1' };
const CONFIRMATION = { paidAt: TODAY, receiptNo: 'R001' };

/** Each import keeps the changes of the earlier ones. */
async function importChanges(ticket, changeList) {
  let record = ticket;
  for (const changes of changeList) {
    record = await updateTicket(record, changes);
  }
}

describe('a ticket of 900 that was paid here', () => {
  // prettier-ignore
  it.each([
    // description, the gateway's receiptNo, imports, balance, refundDue
    ['imported again as unpaid', 'R001', [{ paidAt: null }], 0, 0],
    ['imported with our receipt', 'R001', [CONFIRMATION], 0, 0],
    ['imported with our receipt and an earlier day', 'R001', [{ ...CONFIRMATION, paidAt: YESTERDAY }], 0, 0],
    ["without a receipt, then imported with that day's paidAt", null, [{ paidAt: TODAY }], 0, 0],
    ["without a receipt, then imported with that day's paidAt and a number", null, [STORE_PAYMENT], 0, 0],
    ['without a receipt, then paid at a store on a later day', null, [{ ...STORE_PAYMENT, paidAt: TOMORROW }], 0, 900],
    ['imported without the leading zeros of its receipt', '0012345678', [{ paidAt: TODAY, receiptNo: '12345678' }], 0, 0],
    ['imported without the hyphen of its receipt', 'AB-12345678', [{ paidAt: TODAY, receiptNo: 'AB12345678' }], 0, 0],
    ["imported with that day's paidAt and no receipt", 'R001', [{ paidAt: TODAY }], 0, 0],
    ['imported with a later paidAt and no receipt', 'R001', [{ paidAt: TOMORROW }], 0, 0],
    ['imported with another receipt and a paidAmount of 0', 'R001', [{ ...STORE_PAYMENT, paidAmount: 0 }], 0, 0],
    ['imported with another receipt', 'R001', [STORE_PAYMENT], 0, 900],
    ['imported with a paidAt from an earlier day', 'R001', [{ paidAt: `${YESTERDAY} 23:59` }], 0, 900],
    ['imported with a paidAmount of 300', 'R001', [{ paidAt: TODAY, paidAmount: 300 }], 0, 300],
    ['voided', 'R001', [{ voidedAt: TODAY }], 0, 900],
    ['lowered to 600', 'R001', [{ amount: 600 }], 0, 300],
    ['raised to 1,400', 'R001', [{ amount: 1400 }], 500, 0],
    ['confirmed without a receipt, then raised', 'R001', [{ paidAt: TODAY }, { amount: 1400 }], 500, 0],
    ['confirmed, then raised by a file without seconds', 'R001', [{ paidAt: `${TODAY} 13:30:15` }, { amount: 1400, paidAt: `${TODAY} 13:30` }], 500, 0],
    ['raised, with the rest paid at a store', 'R001', [{ amount: 1400 }, STORE_PAYMENT], 0, 0],
    ['raised, with the rest paid at a store that gave no receipt', 'R001', [{ amount: 1400 }, { paidAt: TODAY }], 0, 0],
    ['raised and paid at a store in one import', 'R001', [{ amount: 1400, ...STORE_PAYMENT }], 0, 0],
    ['raised, with the rest paid at a store, then lowered', 'R001', [{ amount: 1400 }, STORE_PAYMENT, { amount: 900 }], 0, 500],
    ['also paid at a store, then raised', 'R001', [STORE_PAYMENT, { amount: 1400 }], 0, 400],
  ])('and %s', async (_description, receiptNo, changeList, balance, refundDue) => {
    const { client, ticket, payment } = await setUpPaidTicket({ receiptNo });

    await importChanges(ticket, changeList);

    const status = balance > 0 ? 'unpaid' : 'paid';
    expect(await listTickets(client, status)).toMatchObject([{ status, balance, refundDue, paymentId: payment.id }]);
    expect((await getPayment(client, payment)).items).toMatchObject([{ amount: 900, balance, refundDue }]);
    expect(await listExportedItems('payments')).toMatchObject([{ amount: 900, refundDue }]);
  });

  it('counts a receipt number that the gateway sends later as ours', async () => {
    const { client, ticket, payment } = await setUpPaidTicket({ receiptNo: null });
    await updateTicket(ticket, { paidAt: TOMORROW, receiptNo: 'R-LATE' });

    await sendCallback(payment, { status: 'succeeded', receiptNo: 'R-LATE' });

    expect(await getTicket(client, ticket)).toMatchObject({ balance: 0, refundDue: 0 });
  });

  it("counts once if the authority's import arrives before the gateway's callback", async () => {
    const { client, ticket, payment } = await setUpOpenPayment();
    await updateTicket(ticket, { paidAt: TODAY });

    await sendCallback(payment, { status: 'succeeded', receiptNo: 'R001' });

    expect(await getTicket(client, ticket)).toMatchObject({ balance: 0, refundDue: 0 });
  });

  it('charges only the balance after it is raised', async () => {
    const { client, ticket } = await setUpPaidTicket();
    await updateTicket(ticket, { amount: 1400 });

    await payBills(client, [ticket], { expectedAmount: 500 });

    expect(await getTicket(client, ticket)).toMatchObject({ status: 'paid', balance: 0, refundDue: 0 });
  });

  it('refunds only the rest if that is paid at a store and then here', async () => {
    const { client, ticket } = await setUpPaidTicket();
    const raisedTicket = await updateTicket(ticket, { amount: 1400 });
    const payment = await openPayment(client, [ticket], { expectedAmount: 500 });
    await updateTicket(raisedTicket, STORE_PAYMENT);

    await sendCallback(payment, { status: 'succeeded', receiptNo: 'R002' });

    expect(await getTicket(client, ticket)).toMatchObject({ balance: 0, refundDue: 500 });
  });

  it('does not settle a fuel fee that has the same key', async () => {
    const { client, ticket } = await setUpPaidTicket();
    await insertFuelFee({ id: ticket.ticketNo, ownerRef: client.userRef, amount: 450 });

    expect((await client.get('/fuel-fees')).body.items).toMatchObject([{ status: 'unpaid', balance: 450 }]);
  });
});

describe('a ticket of 900 that was paid at a store and then raised to 1,400', () => {
  it.each([
    { paidAmount: 900, balance: 500 },
    { paidAmount: null, balance: 0 },
    { paidAmount: 0, balance: 0 },
  ])('has the balance $balance with the paidAmount $paidAmount', async ({ paidAmount, balance }) => {
    const { client, ticket } = await setUpUnpaidTicket();

    await importChanges(ticket, [{ ...STORE_PAYMENT, paidAmount }, { amount: 1400 }]);

    expect(await getTicket(client, ticket)).toMatchObject({ balance, refundDue: 0 });
  });

  it.each([
    ['unchanged', () => ({})],
    ['with our receipt', ({ paidAt, receiptNo }) => ({ paidAt, receiptNo })],
  ])('stays settled when the balance is paid here and it is imported %s', async (_description, getChanges) => {
    const { client, ticket } = await setUpUnpaidTicket();
    const raisedTicket = await updateTicket(ticket, { ...STORE_PAYMENT, paidAmount: 900, amount: 1400 });
    const payment = await payBills(client, [ticket], { expectedAmount: 500 });

    await updateTicket(raisedTicket, getChanges(payment));

    expect(await getTicket(client, ticket)).toMatchObject({ status: 'paid', balance: 0, refundDue: 0 });
  });
});

describe('a ticket that was paid at a store and then reassigned', () => {
  it.each([
    ['has lost its leading zeros', '0042'],
    ['is added', null],
  ])('hides its receipt from the new owner after the number %s', async (_description, receiptNo) => {
    const { ticket } = await setUpUnpaidTicket();
    const newOwner = await createGuestClient();

    await importChanges(ticket, [{ paidAt: TODAY, receiptNo }, { ownerRef: newOwner.userRef }, { receiptNo: '42' }]);

    expect(await getTicket(newOwner, ticket)).toMatchObject({ status: 'paid', receiptNo: null, receipts: [] });
  });
});

describe('a ticket that was paid twice here', () => {
  it('has its refund on the later receipt only', async () => {
    const { client, ticket, payment: latePayment } = await setUpOpenPayment();
    await client.post(`/payments/${latePayment.id}/cancel`);
    const otherPayment = await payBills(client, [ticket]);
    clock.advanceTime({ minutes: 1 });

    await sendCallback(latePayment, { status: 'succeeded', receiptNo: 'R-LATE' });

    expect(await listTickets(client, 'paid')).toMatchObject([{ refundDue: ticket.amount }]);
    expect((await getPayment(client, otherPayment)).items).toMatchObject([{ refundDue: 0 }]);
    expect((await getPayment(client, latePayment)).items).toMatchObject([{ refundDue: ticket.amount }]);
  });
});

describe('a ticket of 900 that is reassigned after its payment', () => {
  async function setUpReassignedTicket(changes) {
    const { client, ticket, payment } = await setUpPaidTicket();
    const newOwner = await createGuestClient();
    return {
      client,
      newOwner,
      payment,
      ticket: await updateTicket(ticket, { ownerRef: newOwner.userRef, ...changes }),
    };
  }

  it("stays in the payer's history, with a refund", async () => {
    const { client, payment } = await setUpReassignedTicket();

    expect(await listTickets(client, 'paid')).toMatchObject([{ receiptNo: payment.receiptNo, refundDue: 900 }]);
    expect((await getPayment(client, payment)).items).toMatchObject([{ balance: 0, refundDue: 900 }]);
  });

  it('is due in full from the new owner, who sees nothing of the payment', async () => {
    const { newOwner, ticket } = await setUpReassignedTicket();

    expect(await getTicket(newOwner, ticket)).toMatchObject({
      balance: 900,
      paymentId: null,
      paidAt: null,
      receiptNo: null,
    });
  });

  it("is settled for both if the authority keeps the payer's receipt on it", async () => {
    const { client, newOwner, ticket } = await setUpReassignedTicket(CONFIRMATION);

    expect(await getTicket(client, ticket)).toMatchObject({ status: 'paid', refundDue: 0 });
    expect(await getTicket(newOwner, ticket)).toMatchObject({ status: 'paid', paymentId: null, receiptNo: null });
  });

  it("leaves the new owner 500 to pay if it is raised to 1,400 with the payer's receipt", async () => {
    const { client, newOwner, ticket } = await setUpReassignedTicket({ ...CONFIRMATION, amount: 1400 });

    expect(await getTicket(client, ticket)).toMatchObject({ balance: 0, refundDue: 0 });
    expect(await listTickets(newOwner, 'unpaid')).toMatchObject([{ balance: 500, refundDue: 0, receiptNo: null }]);
  });

  it("keeps the first payment when the new owner's receipt for the rest replaces it", async () => {
    const { client, newOwner, ticket } = await setUpReassignedTicket({ ...CONFIRMATION, amount: 1400 });
    const { receiptNo } = await payBills(newOwner, [ticket], { expectedAmount: 500 });

    await updateTicket(ticket, { receiptNo });

    expect(await getTicket(client, ticket)).toMatchObject({ balance: 0, refundDue: 0 });
    expect(await getTicket(newOwner, ticket)).toMatchObject({ balance: 0, refundDue: 0 });
  });

  it("keeps the payer's refund when the new owner pays elsewhere without a receipt", async () => {
    const { client, ticket } = await setUpReassignedTicket();

    await updateTicket(ticket, { paidAt: TOMORROW });

    expect(await getTicket(client, ticket)).toMatchObject({ refundDue: 900 });
  });
});
