import { eq } from 'drizzle-orm';
import { createLogger } from '../../src/config/logger.js';
import { paymentItems, payments } from '../../src/db/schema/index.js';
import { createBillService } from '../../src/services/bills/billService.js';
import { FUEL_FEE, TICKET } from '../../src/services/bills/billTypes.js';
import { createOrderService } from '../../src/services/payments/orderService.js';
import { createPaymentService } from '../../src/services/payments/paymentService.js';
import { sumAmounts } from '../../src/utils/money.js';
import { COMPANY_PLATE } from './plates.js';
import { LEFT_TURN, PARKING, RED_LIGHT, SPEEDING } from './tickets.js';

const PAYER_REF = 'payer';
const CAR_PLATE = 'AXN-7350';
const MOTORCYCLE_PLATE = 'NEF-0621';

/** Makes payments on past days, through the server's own services and a gateway that accepts every order. */
function createPastPayer(database, { getDate, getTimestamp }) {
  let currentTime;
  const dependencies = {
    database,
    clock: { now: () => currentTime },
    config: { isAllowedReturnUrl: () => true },
    logger: createLogger({ level: 'silent' }),
  };
  const paymentGateway = { createOrder: async () => ({ paymentUrl: null }) };
  const orderService = createOrderService({ ...dependencies, paymentGateway });
  const paymentService = createPaymentService({
    ...dependencies,
    orderService,
    ticketService: createBillService(TICKET, dependencies),
    fuelFeeService: createBillService(FUEL_FEE, dependencies),
  });

  /** The reconciliation job leaves the payment alone, so that it is still there to try. */
  async function openPayment(bills, dayOffset) {
    currentTime = new Date(getTimestamp(dayOffset, '20:14'));
    const payment = await paymentService.createPayment(PAYER_REF, {
      ticketNos: bills.flatMap((bill) => bill.ticketNo ?? []),
      fuelFeeIds: bills.flatMap((bill) => bill.id ?? []),
      expectedAmount: sumAmounts(bills),
      returnUrl: 'luban://payment',
    });
    await database.update(payments).set({ reconcileAt: null }).where(eq(payments.id, payment.id));
    return payment;
  }

  /** The gateway reports one success for each of `chargedAmounts`. */
  async function payBills(bills, dayOffset, chargedAmounts = [sumAmounts(bills)]) {
    const payment = await openPayment(bills, dayOffset);
    for (const [index, amount] of chargedAmounts.entries()) {
      const receiptNo = `R${getDate(dayOffset).replaceAll('-', '')}${417_200 + index}`;
      await orderService.applyCallback({ orderId: payment.id, status: 'succeeded', amount, receiptNo });
    }
  }

  return { openPayment, payBills };
}

function createBills({ getDate, getTimestamp }) {
  const year = Number(getDate(0).slice(0, 4));
  const createTicket = (ticketNo, violation, dayOffset, plate = CAR_PLATE) => ({
    ticketNo,
    ownerRef: PAYER_REF,
    plate,
    ...violation,
    issuedAt: getTimestamp(dayOffset, '08:47'),
    dueDate: getDate(dayOffset + 45),
  });
  const createFuelFee = (id, kind, plate, amount) => ({
    id,
    ownerRef: PAYER_REF,
    kind,
    plate,
    year,
    amount,
    dueDate: getDate(25),
  });
  return {
    tickets: {
      refunded: createTicket('A05D2K117', PARKING, -150),
      paidInTwoParts: createTicket('C21H8M409', SPEEDING, -120),
      paidTwice: createTicket('A05F7P263', LEFT_TURN, -118, MOTORCYCLE_PLATE),
      chargedTwice: createTicket('A06B3R950', PARKING, -80),
      reassigned: createTicket('C22K1T684', RED_LIGHT, -50),
      withdrawn: createTicket('A06J9W032', PARKING, -35),
      raised: createTicket('A07C4N578', PARKING, -24),
      wronglyCharged: createTicket('C23E6V741', SPEEDING, -20),
      withdrawnWhilePaying: createTicket('A07L5S396', LEFT_TURN, -14, MOTORCYCLE_PLATE),
      leftToPay: createTicket('C23P2X815', SPEEDING, -12),
      withoutPaymentPage: createTicket('A08A1Y204', PARKING, -9),
    },
    fuelFees: {
      raised: createFuelFee('FP7350001', 'car', CAR_PLATE, 4800),
      withdrawn: createFuelFee('FP0621001', 'motorcycle', MOTORCYCLE_PLATE, 450),
    },
  };
}

/**
 * Gives the `payer` login a bill in every state of the ledger, and returns the one refund that has been paid.
 *
 * @type {import('./index.js').Seed}
 */
export const refundSeed = {
  recordType: 'refunds',
  async createItems(calendar, { database, importItems }) {
    const { getTimestamp } = calendar;
    const { tickets, fuelFees } = createBills(calendar);
    const { openPayment, payBills } = createPastPayer(database, calendar);
    await importItems('tickets', Object.values(tickets));
    await importItems('fuel-fees', Object.values(fuelFees));

    await payBills([tickets.refunded], -140);
    await payBills([tickets.paidInTwoParts, tickets.paidTwice], -100);
    await payBills([tickets.chargedTwice], -60, [900, 900]);
    await payBills([tickets.reassigned], -40);
    await payBills([tickets.raised, fuelFees.raised], -10);
    await payBills([tickets.wronglyCharged], -4, [160]);
    await openPayment([tickets.withdrawnWhilePaying, tickets.leftToPay], -2);
    await openPayment([tickets.withoutPaymentPage], -1);

    await importItems('tickets', [
      { ...tickets.refunded, voidedAt: getTimestamp(-125) },
      { ...tickets.paidInTwoParts, amount: 2000 },
      { ...tickets.paidTwice, paidAt: getTimestamp(-102), receiptNo: 'S73061482' },
      {
        ...tickets.reassigned,
        ownerRef: 'company',
        plate: COMPANY_PLATE,
        paidAt: getTimestamp(-6),
        receiptNo: 'S73061530',
      },
      { ...tickets.withdrawn, voidedAt: getTimestamp(-3) },
      { ...tickets.raised, amount: 1400 },
      { ...tickets.withdrawnWhilePaying, voidedAt: getTimestamp(-1) },
    ]);
    await importItems('fuel-fees', [
      { ...fuelFees.raised, amount: 6180 },
      { ...fuelFees.withdrawn, voidedAt: getTimestamp(-7) },
    ]);
    await payBills([{ ...tickets.paidInTwoParts, amount: 400 }], -85);

    const [item] = await database
      .select()
      .from(paymentItems)
      .where(eq(paymentItems.billKey, tickets.refunded.ticketNo));
    return [{ id: 'RF0000001', paymentItemId: item.id, amount: item.amount, refundedAt: getTimestamp(-110) }];
  },
};
