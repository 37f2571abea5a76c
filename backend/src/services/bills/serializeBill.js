/** Takes dates or nulls. */
const findLatestDate = (dates) => dates.reduce((latest, date) => (date > latest ? date : latest), null);

const isSucceeded = (item) => item.status === 'succeeded';

function serializeReceipt({ paymentId, receiptNo, paidAt, amount }) {
  return { paymentId, receiptNo, paidAt, amount };
}

/**
 * Converts a row of billService's queries to the API's bill. A field that does not apply is undefined.
 *
 * @param {object[]} items The person's payment items for the bill, of any status, latest first.
 */
export function serializeBill(row, items, { hasReceipts }) {
  const { isOwner, externalPaidAt, externalReceiptNo, externalAmount, ...bill } = row;
  const paidItems = items.filter(isSucceeded);
  const receipts = paidItems.map(serializeReceipt);
  if (externalPaidAt) {
    receipts.push({
      paymentId: null,
      receiptNo: externalReceiptNo,
      paidAt: externalPaidAt,
      amount: externalAmount || null,
    });
  }
  return {
    ...bill,
    // The bill's current fields describe another person.
    ...(!isOwner && { ...(paidItems[0] ?? items[0]).bill, isReassigned: true }),
    paymentId: bill.paymentId ?? paidItems[0]?.paymentId ?? null,
    receiptNo: receipts[0]?.receiptNo ?? null,
    voidedAt: bill.voidedAt ?? undefined,
    refundedAt: findLatestDate(paidItems.map((item) => item.refundedAt)) ?? undefined,
    isPaymentUnstarted: items.some((item) => item.status === 'processing' && !item.paymentUrl) || undefined,
    receipts: hasReceipts ? receipts : undefined,
    historyAt: undefined,
  };
}
