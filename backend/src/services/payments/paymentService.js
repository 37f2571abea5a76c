import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { isConstraintViolation } from '../../db/errors.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { paymentItems, payments } from '../../db/schema/index.js';
import { createApiError, createInvalidRequestError, createNotFoundError } from '../../utils/apiError.js';
import { BILL_TYPES } from '../bills/billTypes.js';
import { selectPaymentItems } from './paymentItemQuery.js';
import { priceSelection } from './paymentSelection.js';

const FIRST_QUERY_DELAY_MINUTES = 10;

export function createPaymentService({ database, clock, config, logger, orderService, ticketService, fuelFeeService }) {
  const billServices = [ticketService, fuelFeeService];

  const hasId = eq(payments.id, sql.placeholder('id'));
  const selectPayment = database
    .select()
    .from(payments)
    .where(and(hasId, eq(payments.payerRef, sql.placeholder('payerRef'))))
    .prepare('select_payment');
  const itemQueries = BILL_TYPES.map((billType) =>
    selectPaymentItems(database, billType, hasId)
      .orderBy(billType.table.dueDate, paymentItems.billKey)
      .prepare(`select_${billType.name}_payment_items`),
  );

  const openPaymentIds = database
    .select({ id: paymentItems.paymentId })
    .from(paymentItems)
    .where(and(eq(paymentItems.payerRef, sql.placeholder('payerRef')), eq(paymentItems.status, 'processing')));
  const selectOpenPayments = database
    .select({ id: payments.id, amount: payments.amount })
    .from(payments)
    .where(inArray(payments.id, openPaymentIds))
    .orderBy(payments.createdAt)
    .prepare('select_open_payments');

  async function getPaymentRow(payerRef, id) {
    const [payment] = await selectPayment.execute({ payerRef, id });
    if (!payment) {
      throw createNotFoundError('payment', id);
    }
    return payment;
  }

  async function loadPaymentDetails(payment) {
    const { id, status, amount, unmatchedAmount, paymentUrl, receiptNo, paidAt, createdAt } = payment;
    const itemsByType = await Promise.all(itemQueries.map((query) => query.execute({ id })));
    return {
      id,
      status,
      amount,
      unmatchedAmount: unmatchedAmount || undefined,
      paymentUrl: status === 'processing' ? paymentUrl : null,
      receiptNo,
      paidAt,
      createdAt,
      items: itemsByType.flat(),
    };
  }

  async function getStoredPayment(payerRef, id) {
    return loadPaymentDetails(await getPaymentRow(payerRef, id));
  }

  async function insertItems(transaction, { id: paymentId, status, payerRef }, items) {
    try {
      await transaction.insert(paymentItems).values(items.map((item) => ({ ...item, paymentId, status, payerRef })));
    } catch (error) {
      if (isConstraintViolation(error, 'payment_items_one_open_payment')) {
        throw createApiError(409, 'payment_in_progress', 'A selected bill is already in an open payment');
      }
      throw error;
    }
  }

  async function insertPayment(transaction, payerRef, paymentRequest) {
    // Otherwise another payment could open and succeed between reading the balances and inserting the items.
    await acquireTransactionLock(transaction, `payer:${payerRef}`);
    const { items, amount } = await priceSelection({ transaction, billServices, payerRef, paymentRequest });

    const createdAt = clock.now();
    const reconcileAt = addMinutes(createdAt, FIRST_QUERY_DELAY_MINUTES);
    const [payment] = await transaction
      .insert(payments)
      .values({ payerRef, amount, status: 'processing', returnUrl: paymentRequest.returnUrl, createdAt, reconcileAt })
      .returning();
    await insertItems(transaction, payment, items);
    return payment;
  }

  /** A payment has no `paymentUrl` if the gateway failed while it was being created. */
  async function refreshOpenPayment(payment) {
    try {
      await (payment.paymentUrl ? orderService.refreshOrder(payment) : orderService.createOrder(payment));
    } catch (error) {
      logger.warn({ error, paymentId: payment.id }, 'payment not refreshed; returning its stored state');
    }
  }

  return {
    /** If the gateway fails, the payment stays open: the gateway may have created the order regardless. */
    async createPayment(payerRef, paymentRequest) {
      if (!config.isAllowedReturnUrl(paymentRequest.returnUrl)) {
        throw createInvalidRequestError(`returnUrl "${paymentRequest.returnUrl}" is not a return URL of the app`);
      }
      const payment = await runTransaction(database, (transaction) =>
        insertPayment(transaction, payerRef, paymentRequest),
      );
      await orderService.createOrder(payment);
      return getStoredPayment(payerRef, payment.id);
    },

    async getPayment(payerRef, id) {
      const payment = await getPaymentRow(payerRef, id);
      if (payment.status !== 'processing') {
        return loadPaymentDetails(payment);
      }
      await refreshOpenPayment(payment);
      return getStoredPayment(payerRef, id);
    },

    async cancelPayment(payerRef, id) {
      const payment = await getPaymentRow(payerRef, id);
      if (payment.status === 'processing') {
        await orderService.cancelOrder(payment);
      }
      return getStoredPayment(payerRef, id);
    },

    listOpenPayments(payerRef) {
      return selectOpenPayments.execute({ payerRef });
    },
  };
}
