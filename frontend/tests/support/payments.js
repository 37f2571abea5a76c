import { createHmac } from 'node:crypto';
import { authorityClient, generateKey, putRecords } from './records';

// PAYMENT_CALLBACK_SECRET in backend/dev/dev.env.
const CALLBACK_SECRET = 'dev-payment-callback-secret';

/** Reports a charge for `payment`, as the gateway does. */
export async function reportCharge(payment, fields = {}) {
  const order = {
    orderId: payment.id,
    status: 'succeeded',
    amount: payment.amount,
    receiptNo: `R${generateKey()}`,
    ...fields,
  };
  const signature = createHmac('sha256', CALLBACK_SECRET).update(JSON.stringify(order)).digest('hex');
  await authorityClient.post('/payments/callback', order, { headers: { 'X-Signature': signature } });
  return { ...payment, receiptNo: order.receiptNo };
}

/** Opens a payment for `bills` outside the app, as on another phone. */
export async function openPayment({ nationalId, birthDate }, bills) {
  const { data: session } = await authorityClient.post('/session', { mode: 'id_birthday', nationalId, birthDate });
  const paymentRequest = {
    ticketNos: bills.flatMap((bill) => bill.ticketNo ?? []),
    fuelFeeIds: bills.flatMap((bill) => bill.id ?? []),
    expectedAmount: bills.reduce((total, bill) => total + bill.amount, 0),
    returnUrl: 'luban://payment',
  };
  const headers = { Authorization: `Bearer ${session.token}` };
  return (await authorityClient.post('/payments', paymentRequest, { headers })).data;
}

export async function payBills(person, bills, chargeFields) {
  return reportCharge(await openPayment(person, bills), chargeFields);
}

/** Pays everything that is due back for `payment`, as the authority does. */
export async function payRefunds(payment, refundedAt) {
  const { data } = await authorityClient.get('/authority/payments', { params: { since: payment.createdAt } });
  const refunds = data.items
    .filter((row) => row.paymentId === payment.id && row.refundDue > 0)
    .map((row) => ({ id: generateKey(), paymentItemId: row.id, amount: row.refundDue, refundedAt }));
  await putRecords('refunds', refunds);
}
