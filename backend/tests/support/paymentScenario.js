import { expect } from 'vitest';
import { sessions } from '../../src/db/schema/index.js';
import { reconciliationJob } from '../../src/jobs/reconciliationJob.js';
import { createBillModel } from './billModel.js';
import { insertFuelFee, insertTicket } from './bills.js';
import { createGuestClient } from './clients.js';
import { clock, TODAY } from './clock.js';
import { listExportedItems } from './exports.js';
import { createPayment, getPayment, sendCallback, updateGatewayOrder } from './payments.js';
import { generateKey, storeRecord } from './records.js';
import { database, services } from './testApp.js';

const EXACT_CHARGE = { amountError: 0, callback: 'complete' };

async function insertBills(ownerRef) {
  const ticket = await insertTicket({ ownerRef });
  const fuelFee = await insertFuelFee({ ownerRef });
  return [
    { recordType: 'tickets', key: ticket.ticketNo, ...createBillModel(ticket) },
    { recordType: 'fuel-fees', key: fuelFee.id, ...createBillModel(fuelFee) },
  ];
}

async function listPayableBills(client, bills) {
  const responses = await Promise.all(bills.map(({ recordType }) => client.get(`/${recordType}`).expect(200)));
  return responses.flatMap(({ body }) => body.items).filter((bill) => bill.status !== 'processing');
}

/**
 * Creates two people, a ticket and a fuel fee, with what the payer, the gateway and the authority can do in any order.
 * `charges` and `refunds` are the gateway's and the authority's own accounts.
 * A `paymentIndex` counts back from the latest payment.
 */
export async function createPaymentScenario() {
  clock.setTime(`${TODAY}T00:00+08:00`);
  const clients = [await createGuestClient(), await createGuestClient()];
  await database.update(sessions).set({ expiresAt: new Date('2100-01-01') });
  const payerRefs = clients.map((client) => client.userRef);
  const bills = await insertBills(payerRefs[0]);
  const payments = [];
  const charges = [];
  const refunds = [];

  const findOwner = ({ record }) => clients.find(({ userRef }) => userRef === record.ownerRef);
  const listExportedRows = async () =>
    (await listExportedItems('payments')).filter((row) => payerRefs.includes(row.payerRef));

  async function startPayment({ billIndexes }) {
    const selection = billIndexes.map((billIndex) => bills[billIndex]);
    const client = findOwner(selection[0]);
    const payableBills = await listPayableBills(client, selection);
    if (payableBills.length > 0) {
      const balances = payableBills.map((bill) => ({ ...bill, amount: bill.balance }));
      const response = await createPayment(client, balances);
      // Cancelling a former owner's order can reveal its success, which changes the amount.
      expect([201, 409]).toContain(response.status);
      if (response.ok) {
        payments.unshift({ ...response.body, client });
      }
    }
  }

  /** Also charges a cancelled or failed order. For an order that is already charged, it only sends the callback. */
  async function chargeOrder(payment, { amountError, callback }) {
    if (!payment.success) {
      payment.success = { status: 'succeeded', amount: payment.amount + amountError, receiptNo: generateKey('00') };
      charges.push(payment.success);
      await updateGatewayOrder(payment, payment.success);
    }
    if (callback !== 'lost') {
      const receiptNo = callback === 'without_receipt' ? null : payment.success.receiptNo;
      await sendCallback(payment, { ...payment.success, receiptNo }).expect(204);
    }
  }

  async function chargeOrderTwice(payment) {
    await chargeOrder(payment, EXACT_CHARGE);
    const secondSuccess = { status: 'succeeded', amount: payment.amount, receiptNo: generateKey('00') };
    charges.push(secondSuccess);
    await sendCallback(payment, secondSuccess).expect(204);
  }

  async function resumePayment(payment) {
    const { paymentUrl, items } = await getPayment(payment.client, payment);
    if (paymentUrl) {
      expect(items.map((item) => item.balance)).toEqual(items.map((item) => item.amount));
    }
  }

  /** For an order that is already charged, this is a callback that arrives out of order. */
  async function failOrder(payment) {
    await updateGatewayOrder(payment, payment.success ?? { status: 'failed' });
    await sendCallback(payment, { status: 'failed' }).expect(204);
  }

  const cancelPayment = ({ client, id }) => client.post(`/payments/${id}/cancel`).expect(200);

  /** The payer cancels and pays again, and the gateway charges both orders. */
  async function chargeBillsTwice(payment) {
    await cancelPayment(payment);
    await startPayment({ billIndexes: [0, 1] });
    for (const chargedPayment of [payments[0], payment]) {
      await chargeOrder(chargedPayment, EXACT_CHARGE);
    }
  }

  async function runJobAfter(duration) {
    clock.advanceTime(duration);
    await reconciliationJob.run(services);
  }

  async function importBill({ billIndex, change }) {
    const { recordType, key, record, changes } = bills[billIndex];
    const billCharges = (await listExportedRows()).filter((row) => row.key === key);
    await storeRecord(recordType, Object.assign(record, changes[change]({ payerRefs, charges: billCharges })));
  }

  async function payRefunds({ fraction }) {
    for (const { id, refundDue, refundedAmount } of await listExportedRows()) {
      const amount = Math.floor((refundDue - refundedAmount) * fraction);
      if (amount > 0) {
        refunds.push(
          await storeRecord('refunds', { id: generateKey('RF'), paymentItemId: id, amount, refundedAt: TODAY }),
        );
      }
    }
  }

  async function getOwnerBalance(bill) {
    const [unpaidBill] = await listPayableBills(findOwner(bill), [bill]);
    return unpaidBill?.balance ?? 0;
  }

  const bindToPayment = (action) => (parameters) =>
    payments.length > 0 && action(payments[parameters.paymentIndex % payments.length], parameters);

  return {
    bills,
    charges,
    refunds,
    startPayment,
    chargeOrder: bindToPayment(chargeOrder),
    chargeOrderTwice: bindToPayment(chargeOrderTwice),
    resumePayment: bindToPayment(resumePayment),
    failOrder: bindToPayment(failOrder),
    cancelPayment: bindToPayment(cancelPayment),
    chargeBillsTwice: bindToPayment(chargeBillsTwice),
    runJobAfter,
    importBill,
    payRefunds,
    listExportedRows,
    getOwnerBalance,
    listOpenPayments: async () => (await Promise.all(payerRefs.map(services.paymentService.listOpenPayments))).flat(),
  };
}
