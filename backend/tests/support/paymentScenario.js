import { sessions } from '../../src/db/schema/index.js';
import { reconciliationJob } from '../../src/jobs/reconciliationJob.js';
import { insertFuelFee, insertTicket } from './bills.js';
import { createGuestClient } from './clients.js';
import { clock, TODAY } from './clock.js';
import { openPayment, sendCallback, updateGatewayOrder } from './payments.js';
import { generateKey, storeRecord } from './records.js';
import { database, services } from './testApp.js';

const BILL_CHANGES = {
  none: () => ({}),
  raise: ({ record }) => ({ amount: record.amount + 500 }),
  lower: ({ record }) => ({ amount: Math.ceil(record.amount / 2) }),
  void: () => ({ voidedAt: TODAY }),
  reopen: () => ({ voidedAt: null, paidAt: null, receiptNo: null }),
  reassign: ({ record, payerRefs }) => ({ ownerRef: payerRefs.find((payerRef) => payerRef !== record.ownerRef) }),
  payElsewhere: () => ({ paidAt: TODAY, receiptNo: generateKey('STORE') }),
  confirmReceipt: ({ latestCharge }) => latestCharge && { paidAt: TODAY, receiptNo: latestCharge.receiptNo },
};

async function insertBills(ownerRef) {
  const ticket = await insertTicket({ ownerRef });
  const fuelFee = await insertFuelFee({ ownerRef });
  return [
    { recordType: 'tickets', key: ticket.ticketNo, record: ticket },
    { recordType: 'fuel-fees', key: fuelFee.id, record: fuelFee },
  ];
}

async function listPayableBills(client, bills) {
  const responses = await Promise.all(bills.map(({ recordType }) => client.get(`/${recordType}`).expect(200)));
  return responses.flatMap(({ body }) => body.items).filter((bill) => bill.status !== 'processing');
}

/**
 * Creates two people, a ticket and a fuel fee, with what the payer, the gateway and the authority can do in any order.
 * `charges` is the gateway's own account of the money. A `paymentIndex` counts back from the latest payment.
 */
export async function createPaymentScenario() {
  const clients = [await createGuestClient(), await createGuestClient()];
  await database.update(sessions).set({ expiresAt: new Date('2100-01-01') });
  const payerRefs = clients.map((client) => client.userRef);
  const bills = await insertBills(payerRefs[0]);
  const payments = [];
  const charges = [];

  async function startPayment({ billIndexes }) {
    const selection = billIndexes.map((billIndex) => bills[billIndex]);
    const client = clients.find(({ userRef }) => userRef === selection[0].record.ownerRef);
    const payableBills = await listPayableBills(client, selection);
    if (payableBills.length > 0) {
      const balances = payableBills.map((bill) => ({ ...bill, amount: bill.balance }));
      payments.unshift({ ...(await openPayment(client, balances)), client });
    }
  }

  /** Also charges a cancelled or failed order. For an order that is already charged, it only repeats the callback. */
  async function chargeOrder(payment, { amountError, hasCallback }) {
    if (!payment.success) {
      const success = { status: 'succeeded', amount: payment.amount + amountError, receiptNo: generateKey('R') };
      const items = amountError === 0 ? payment.items : [{ amount: success.amount }];
      charges.push(
        ...items.map((item) => ({ ...item, payerRef: payment.client.userRef, receiptNo: success.receiptNo })),
      );
      payment.success = success;
      await updateGatewayOrder(payment, success);
    }
    if (hasCallback) {
      await sendCallback(payment, payment.success).expect(204);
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
      await chargeOrder(chargedPayment, { amountError: 0, hasCallback: true });
    }
  }

  async function runJobAfter(duration) {
    clock.advanceTime(duration);
    await reconciliationJob.run(services);
  }

  async function importBill({ billIndex, change }) {
    const { recordType, key, record } = bills[billIndex];
    const latestCharge = charges.findLast((charge) => charge.key === key);
    await storeRecord(recordType, Object.assign(record, BILL_CHANGES[change]({ record, payerRefs, latestCharge })));
  }

  const bindToPayment = (action) => (parameters) =>
    payments.length > 0 && action(payments[parameters.paymentIndex % payments.length], parameters);

  return {
    payerRefs,
    bills,
    charges,
    startPayment,
    chargeOrder: bindToPayment(chargeOrder),
    failOrder: bindToPayment(failOrder),
    cancelPayment: bindToPayment(cancelPayment),
    chargeBillsTwice: bindToPayment(chargeBillsTwice),
    runJobAfter,
    importBill,
    listOpenPayments: async () => (await Promise.all(payerRefs.map(services.paymentService.listOpenPayments))).flat(),
  };
}
