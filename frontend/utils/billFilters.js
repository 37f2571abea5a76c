import { isOutstanding } from './bills';
import { getTaipeiDate } from './dates';

/** @typedef {import('./bills').Bill} Bill */

/** @param {Bill} bill The date decides as well as the status, because a cached list can be days old. */
export const isOverdue = (bill, today) =>
  bill.status === 'overdue' || (bill.status === 'unpaid' && bill.dueDate < today);

/** @param {Bill} bill One that release 1.0 cached has no `dueSoonDate`. */
export const isDueSoon = ({ status, dueDate, dueSoonDate = dueDate }, today) =>
  status === 'unpaid' && dueSoonDate <= today && today <= dueDate;

/** @param {Bill} bill */
export const isCounterOnly = (bill) => isOutstanding(bill) && !bill.isPayableOnline;

const PREDICATES = new Map([
  ['overdue', isOverdue],
  ['due_soon', isDueSoon],
  ['counter_only', isCounterOnly],
]);

export const BILL_FILTERS = [...PREDICATES.keys()];

/**
 * @param {Bill[]} bills
 * @param {string} [filter] One of BILL_FILTERS. Any other value matches no bill.
 */
export function filterBills(bills, filter) {
  const isMatch = PREDICATES.get(filter);
  const today = getTaipeiDate();
  return isMatch ? bills.filter((bill) => isMatch(bill, today)) : [];
}

/** @param {Bill} bill A ticket without a `kind` belongs to both the car and the motorcycle with its plate. */
export const isBillOfVehicle = (bill, { kind, plate }) =>
  bill.plate === plate && (!bill.kind || !kind || bill.kind === kind);

/**
 * Returns the distinct `{ kind, plate }` of `bills`, with the number of bills of each, most first.
 *
 * @param {Bill[]} bills
 */
export function listBilledVehicles(bills) {
  const billsByPlate = Map.groupBy(
    bills.filter((bill) => bill.plate),
    (bill) => bill.plate,
  );
  return [...billsByPlate]
    .flatMap(([plate, plateBills]) => {
      const kinds = [...new Set(plateBills.map((bill) => bill.kind).filter(Boolean))];
      return (kinds.length > 0 ? kinds : [null]).map((kind) => ({
        kind,
        plate,
        billCount: plateBills.filter((bill) => isBillOfVehicle(bill, { kind, plate })).length,
      }));
    })
    .sort((left, right) => right.billCount - left.billCount);
}
