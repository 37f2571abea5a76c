import { and, between, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { inArrayPlaceholder } from '../../db/placeholders.js';
import { paymentItems, payments, unmatchedCharges } from '../../db/schema/index.js';
import { createInvalidRequestError, createNotFoundError } from '../../utils/apiError.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../../utils/pagination.js';
import { buildTaipeiDate } from '../bills/billAccounts.js';
import { BILL_TYPES } from '../bills/billTypes.js';
import { selectPaymentItems, selectUnmatchedCharges } from './paymentItemQuery.js';
import { serializePayment } from './serializePayment.js';

const isOwn = eq(payments.payerRef, sql.placeholder('payerRef'));
const isRequested = (paymentId) => inArrayPlaceholder(paymentId, 'ids');

const FIRST_UNMATCHED_CHARGE_AT = sql`(
  select min(charge.paid_at) from unmatched_charges charge where charge.payment_id = payments.id and charge.amount > 0
)`;

/** Reads payments as they are stored, without asking the gateway. */
export function createPaymentReader(database) {
  const selectPayment = database
    .select()
    .from(payments)
    .where(and(eq(payments.id, sql.placeholder('id')), isOwn))
    .prepare('select_payment');
  const itemQueries = BILL_TYPES.map((billType) =>
    selectPaymentItems(database, billType, isRequested(paymentItems.paymentId))
      .orderBy(sql`${paymentItems.bill} ->> 'dueDate'`, paymentItems.billKey)
      .prepare(`select_${billType.name}_payment_items`),
  );
  const selectCharges = selectUnmatchedCharges(
    database,
    and(isRequested(unmatchedCharges.paymentId), gt(unmatchedCharges.amount, 0)),
  )
    .orderBy(unmatchedCharges.paidAt, unmatchedCharges.receiptNo)
    .prepare('select_unmatched_charges');

  /** A payment for which `listedAt` is null is left out. */
  function preparePageQuery(name, listedAt) {
    const isInRange = between(buildTaipeiDate(listedAt), sql.placeholder('from'), sql.placeholder('to'));
    const isAfterCursor = sql`(${listedAt}, ${payments.id}::text)
      < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorKey')})`;
    return database
      .select({ ...getTableColumns(payments), listedAt: sql`${listedAt}`.mapWith(payments.paidAt) })
      .from(payments)
      .where(and(isOwn, isInRange, isAfterCursor))
      .orderBy(desc(listedAt), desc(sql`${payments.id}::text`))
      .limit(PAGE_SIZE + 1)
      .prepare(name);
  }

  const selectSucceededPayments = preparePageQuery('select_succeeded_payments', payments.paidAt);
  const selectChargedPayments = preparePageQuery(
    'select_charged_payments',
    sql`coalesce(${payments.paidAt}, ${FIRST_UNMATCHED_CHARGE_AT})`,
  );

  async function serializePayments(rows) {
    const parameters = { ids: rows.map((row) => row.id) };
    const [charges, ...itemsByType] = await Promise.all(
      [selectCharges, ...itemQueries].map((query) => query.execute(parameters)),
    );
    const itemsById = Map.groupBy(itemsByType.flat(), (item) => item.paymentId);
    const chargesById = Map.groupBy(charges, (charge) => charge.paymentId);
    return rows.map((row) => serializePayment(row, itemsById.get(row.id), chargesById.get(row.id) ?? []));
  }

  async function getPaymentRow(payerRef, id) {
    const [row] = await selectPayment.execute({ payerRef, id });
    if (!row) {
      throw createNotFoundError('payment', id);
    }
    return row;
  }

  return {
    getPaymentRow,

    async getPayment(payerRef, id) {
      const [payment] = await serializePayments([await getPaymentRow(payerRef, id)]);
      return payment;
    },

    async listPayments(payerRef, { from = '0001-01-01', to = '9999-12-31', status, cursor }) {
      if (from > to) {
        throw createInvalidRequestError(`from is ${from}; expected a date on or before to, ${to}`);
      }
      const query = status === 'charged' ? selectChargedPayments : selectSucceededPayments;
      const rows = await query.execute({ payerRef, from, to, ...decodeCursor(cursor) });
      const { items, nextCursor } = createPage(rows, (row) => [row.listedAt, row.id]);
      return { items: await serializePayments(items), nextCursor };
    },
  };
}
