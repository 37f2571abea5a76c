import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { isConstraintViolation } from '../../db/errors.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { inArrayPlaceholder } from '../../db/placeholders.js';
import { paymentItems, payments } from '../../db/schema/index.js';
import { createApiError, createInvalidRequestError } from '../../utils/apiError.js';
import { createPaymentReader } from './paymentReader.js';
import { priceSelection } from './paymentSelection.js';

const FIRST_QUERY_DELAY_MINUTES = 10;

export function createPaymentService({ database, clock, config, logger, orderService, ticketService, fuelFeeService }) {
  const billServices = [ticketService, fuelFeeService];
  const paymentReader = createPaymentReader(database);

  function prepareOpenPaymentQuery(name, itemCondition) {
    const paymentIds = database
      .select({ id: paymentItems.paymentId })
      .from(paymentItems)
      .where(and(eq(paymentItems.status, 'processing'), itemCondition));
    return database
      .select()
      .from(payments)
      .where(inArray(payments.id, paymentIds))
      .orderBy(payments.createdAt)
      .prepare(name);
  }

  const payerRefPlaceholder = sql.placeholder('payerRef');
  const selectOpenPayments = prepareOpenPaymentQuery(
    'select_open_payments',
    eq(paymentItems.payerRef, payerRefPlaceholder),
  );
  const selectLockingPayments = prepareOpenPaymentQuery(
    'select_locking_payments',
    and(ne(paymentItems.payerRef, payerRefPlaceholder), inArrayPlaceholder(paymentItems.billKey, 'keys')),
  );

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

  /** A bill that was reassigned during a payment stays locked by its former owner until that payment is cancelled. */
  async function cancelFormerOwnersPayments(payerRef, paymentRequest) {
    const keys = billServices.flatMap(({ billType }) => paymentRequest[billType.selectionField] ?? []);
    const lockingPayments = await selectLockingPayments.execute({ payerRef, keys });
    for (const payment of lockingPayments) {
      const { isOutdated } = await paymentReader.getPayment(payment.payerRef, payment.id);
      if (isOutdated) {
        await orderService.cancelOrder(payment);
      }
    }
  }

  function updateOrder(payment, { isOutdated }) {
    if (isOutdated) {
      return orderService.cancelOrder(payment);
    }
    // A payment has no `paymentUrl` if the gateway failed while it was being created.
    return payment.paymentUrl ? orderService.refreshOrder(payment) : orderService.createOrder(payment);
  }

  return {
    /** If the gateway fails, the payment stays open: the gateway may have created the order regardless. */
    async createPayment(payerRef, paymentRequest) {
      if (!config.isAllowedReturnUrl(paymentRequest.returnUrl)) {
        throw createInvalidRequestError(`returnUrl "${paymentRequest.returnUrl}" is not a return URL of the app`);
      }
      await cancelFormerOwnersPayments(payerRef, paymentRequest);
      const payment = await runTransaction(database, (transaction) =>
        insertPayment(transaction, payerRef, paymentRequest),
      );
      await orderService.createOrder(payment);
      return paymentReader.getPayment(payerRef, payment.id);
    },

    async getPayment(payerRef, id) {
      const payment = await paymentReader.getPayment(payerRef, id);
      if (payment.status !== 'processing') {
        return payment;
      }
      try {
        await updateOrder(await paymentReader.getPaymentRow(payerRef, id), payment);
      } catch (error) {
        logger.warn({ error, paymentId: id }, 'payment not refreshed; returning its stored state');
      }
      return paymentReader.getPayment(payerRef, id);
    },

    async cancelPayment(payerRef, id) {
      const payment = await paymentReader.getPaymentRow(payerRef, id);
      if (payment.status === 'processing') {
        await orderService.cancelOrder(payment);
      }
      return paymentReader.getPayment(payerRef, id);
    },

    listPayments: paymentReader.listPayments,

    listOpenPayments(payerRef) {
      return selectOpenPayments.execute({ payerRef });
    },
  };
}
