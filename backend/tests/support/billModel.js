import { sumAmounts } from '../../src/utils/money.js';
import { addCalendarDays } from '../../src/utils/time.js';
import { TODAY } from './clock.js';
import { generateKey } from './records.js';

const YESTERDAY = addCalendarDays(TODAY, -1);
const TOMORROW = addCalendarDays(TODAY, 1);

const sumNetAmounts = (charges) => charges.reduce((total, charge) => total + charge.amount - charge.refundedAmount, 0);

/**
 * The authority's own account of one bill. Unlike the server, it knows what each of its imports means.
 * `charges` are the bill's payments in the app: `{ payerRef, amount, refundedAmount, receiptNo }`.
 */
export function createBillModel(record) {
  // The payers whose payments the authority has confirmed, and what it has received at a store without saying how much.
  const confirmedPayerRefs = new Set();
  let storeAmount = 0;

  const listAppliedCharges = (charges) =>
    charges.filter(({ payerRef }) => payerRef === record.ownerRef || confirmedPayerRefs.has(payerRef));

  function payAtStore(paidAt, charges) {
    const balance = record.amount - sumNetAmounts(listAppliedCharges(charges));
    storeAmount = balance > 0 ? balance : record.amount;
    return { paidAt, receiptNo: generateKey('STORE'), paidAmount: null };
  }

  function confirmPayment(payerRef, receiptNo) {
    confirmedPayerRefs.add(payerRef);
    storeAmount = 0;
    return { paidAt: TODAY, receiptNo };
  }

  /** Each returns the fields to import, or nothing if it does not apply. */
  const changes = {
    none: () => ({}),
    raise: () => ({ amount: record.amount + 500 }),
    lower: () => ({ amount: Math.ceil(record.amount / 2) }),
    void: () => ({ voidedAt: TODAY }),
    reassign: ({ payerRefs }) => ({ ownerRef: payerRefs.find((payerRef) => payerRef !== record.ownerRef) }),
    payAtStoreLater: ({ charges }) => payAtStore(TOMORROW, charges),
    payAtStoreEarlier: () => payAtStore(YESTERDAY, []),
    payPartAtStore() {
      storeAmount = 0;
      return { paidAt: TOMORROW, receiptNo: generateKey('STORE'), paidAmount: 300 };
    },
    confirmByReceipt: ({ charges: [charge] }) =>
      charge && confirmPayment(charge.payerRef, charge.receiptNo.replace(/^0+/, '')),
    confirmByDate({ charges }) {
      const paidHere = sumAmounts(charges.filter((charge) => charge.payerRef === record.ownerRef));
      const isRepeated = record.paidAt === TODAY && !record.receiptNo;
      return paidHere >= record.amount && !isRepeated && confirmPayment(record.ownerRef, null);
    },
    reopen() {
      confirmedPayerRefs.clear();
      storeAmount = 0;
      return { voidedAt: null, paidAt: null, receiptNo: null, paidAmount: null };
    },
  };

  /** Returns the owner's balance, and the part of `charges` that the authority keeps. */
  function computeOutcome(charges) {
    const dueHere = record.voidedAt ? 0 : Math.max(record.amount - (record.paidAmount ?? storeAmount), 0);
    const keptAmount = Math.min(dueHere, sumNetAmounts(listAppliedCharges(charges)));
    return { keptAmount, balance: storeAmount > 0 ? 0 : dueHere - keptAmount };
  }

  return { record, changes, computeOutcome };
}
