import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumAmounts } from '../../src/utils/money.js';
import { createBillModel } from '../support/billModel.js';
import { createPaymentScenario } from '../support/paymentScenario.js';
import { services } from '../support/testApp.js';

const PROPERTY_OPTIONS = { seed: 20260715, numRuns: 30 };
const TEST_TIMEOUT_MS = 240_000;

const index = fc.nat({ max: 1 });
const defineAction = (name, parameters) => fc.record({ name: fc.constant(name), ...parameters });

const ACTION = fc.oneof(
  { weight: 4, arbitrary: defineAction('startPayment', { billIndexes: fc.subarray([0, 1], { minLength: 1 }) }) },
  {
    weight: 4,
    arbitrary: defineAction('chargeOrder', {
      paymentIndex: fc.nat({ max: 2 }),
      amountError: fc.constantFrom(0, 0, 0, 0, 0, -1),
      callback: fc.constantFrom('complete', 'complete', 'without_receipt', 'lost'),
    }),
  },
  { weight: 1, arbitrary: defineAction('failOrder', { paymentIndex: index }) },
  { weight: 2, arbitrary: defineAction('cancelPayment', { paymentIndex: index }) },
  { weight: 1, arbitrary: defineAction('chargeBillsTwice', { paymentIndex: index }) },
  { weight: 1, arbitrary: defineAction('chargeOrderTwice', { paymentIndex: index }) },
  { weight: 1, arbitrary: defineAction('resumePayment', { paymentIndex: index }) },
  { weight: 2, arbitrary: defineAction('payRefunds', { fraction: fc.constantFrom(1, 0.5) }) },
  { weight: 1, arbitrary: defineAction('runJobAfter', { minutes: fc.constantFrom(10, 30) }) },
  {
    weight: 9,
    arbitrary: defineAction('importBill', {
      billIndex: index,
      change: fc.constantFrom(...Object.keys(createBillModel().changes)),
    }),
  },
);

const sumBy = (rows, fieldName) => rows.reduce((total, row) => total + row[fieldName], 0);

/** The refund notice computes the ledger only for the items that can have a refund. */
async function checkRefundNotices(scenario) {
  for (const [payerRef, rows] of Map.groupBy(await scenario.listExportedRows(), (row) => row.payerRef)) {
    const unpaidRefunds = await services.refundService.listUnpaidRefunds(payerRef);
    expect(sumAmounts(unpaidRefunds)).toBe(sumBy(rows, 'refundDue') - sumBy(rows, 'refundedAmount'));
  }
}

async function checkLedger(actions) {
  const scenario = await createPaymentScenario();
  for (const { name, ...parameters } of actions) {
    await scenario[name](parameters);
    await checkRefundNotices(scenario);
  }
  // The first run closes every open payment, and the second finds every late success.
  await scenario.runJobAfter({ minutes: 30 });
  await scenario.runJobAfter({ days: 1 });

  const rows = await scenario.listExportedRows();
  expect(sumAmounts(rows)).toBe(sumAmounts(scenario.charges));
  expect(sumBy(rows, 'refundedAmount')).toBe(sumAmounts(scenario.refunds));
  expect(rows.filter((row) => row.refundedAmount > row.refundDue || row.refundDue > row.amount)).toEqual([]);
  expect(rows.filter((row) => row.type === 'unmatched' && row.refundDue !== row.amount)).toEqual([]);

  for (const bill of scenario.bills) {
    const billRows = rows.filter((row) => row.key === bill.key);
    const { keptAmount, balance } = bill.computeOutcome(billRows);
    expect(sumBy(billRows, 'refundDue')).toBe(sumAmounts(billRows) - keptAmount);
    expect(await scenario.getOwnerBalance(bill)).toBe(balance);
  }
  expect(await scenario.listOpenPayments()).toEqual([]);
}

it(
  'keeps the money received equal to the bills settled plus the refunds due',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(ACTION, { minLength: 12, maxLength: 24 }), checkLedger),
      PROPERTY_OPTIONS,
    );
  },
);
