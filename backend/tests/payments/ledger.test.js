import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { listExportedItems } from '../support/exports.js';
import { createPaymentScenario } from '../support/paymentScenario.js';

const PROPERTY_OPTIONS = { seed: 20260715, numRuns: 30 };
const TEST_TIMEOUT_MS = 120_000;

const index = fc.nat({ max: 1 });
const defineAction = (name, parameters) => fc.record({ name: fc.constant(name), ...parameters });

const ACTION = fc.oneof(
  { weight: 4, arbitrary: defineAction('startPayment', { billIndexes: fc.subarray([0, 1], { minLength: 1 }) }) },
  {
    weight: 4,
    arbitrary: defineAction('chargeOrder', {
      paymentIndex: fc.nat({ max: 2 }),
      amountError: fc.constantFrom(0, 0, 0, 0, 0, -1),
      hasCallback: fc.constantFrom(true, true, false),
    }),
  },
  { weight: 1, arbitrary: defineAction('failOrder', { paymentIndex: index }) },
  { weight: 2, arbitrary: defineAction('cancelPayment', { paymentIndex: index }) },
  { weight: 1, arbitrary: defineAction('chargeBillsTwice', { paymentIndex: index }) },
  { weight: 1, arbitrary: defineAction('runJobAfter', { minutes: fc.constantFrom(10, 30) }) },
  {
    weight: 3,
    arbitrary: defineAction('importBill', {
      billIndex: index,
      change: fc.constantFrom('none', 'raise', 'lower', 'void', 'reopen', 'reassign', 'payElsewhere', 'confirmReceipt'),
    }),
  },
);

const sumBy = (rows, fieldName) => rows.reduce((total, row) => total + row[fieldName], 0);

/** The part of `charges` that the authority keeps for `bill`, by the table in docs/payments.md. */
function computeSettledAmount({ key, record }, charges) {
  const billCharges = charges.filter((charge) => charge.key === key);
  const confirmedCharge = billCharges.find((charge) => charge.receiptNo === record.receiptNo);
  if (record.voidedAt || (record.paidAt && !confirmedCharge)) {
    return 0;
  }
  const payerRef = confirmedCharge?.payerRef ?? record.ownerRef;
  const payerCharges = billCharges.filter((charge) => charge.payerRef === payerRef);
  return Math.min(record.amount, sumBy(payerCharges, 'amount'));
}

async function checkLedger(actions) {
  const scenario = await createPaymentScenario();
  for (const { name, ...parameters } of actions) {
    await scenario[name](parameters);
  }
  // The first run closes every open payment, and the second finds every late success.
  await scenario.runJobAfter({ minutes: 30 });
  await scenario.runJobAfter({ days: 1 });

  const items = (await listExportedItems('payments')).filter((item) => scenario.payerRefs.includes(item.payerRef));
  const settledAmount = scenario.bills.reduce((total, bill) => total + computeSettledAmount(bill, scenario.charges), 0);
  const receivedAmount = sumBy(scenario.charges, 'amount');
  expect(sumBy(items, 'amount')).toBe(receivedAmount);
  expect(settledAmount + sumBy(items, 'refundDue')).toBe(receivedAmount);
  expect(await scenario.listOpenPayments()).toEqual([]);
}

it(
  'keeps the money received equal to the bills settled plus the refunds due',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    await fc.assert(fc.asyncProperty(fc.array(ACTION, { minLength: 8, maxLength: 20 }), checkLedger), PROPERTY_OPTIONS);
  },
);
