import { getBillKey, isPayable } from './bills';

// The `maxItems` of BillKeys in openapi.yaml.
export const MAX_PAYMENT_BILL_COUNT = 500;

/**
 * Splits the payable `bills` by selection and visibility.
 *
 * @param {{ bills: import('./bills').Bill[], visibleBills: import('./bills').Bill[], selectedKeys: Set<string> }} list
 * @returns `hiddenBills` are selected but filtered out. `unselectedBills` are visible, and `addableBills` are those of
 *   them that still fit in one payment.
 */
export function summarizeSelection({ bills, visibleBills, selectedKeys }) {
  const isSelected = (bill) => selectedKeys.has(getBillKey(bill));
  const visibleBillSet = new Set(visibleBills);
  const selectedBills = bills.filter((bill) => isPayable(bill) && isSelected(bill));
  const unselectedBills = visibleBills.filter((bill) => isPayable(bill) && !isSelected(bill));
  return {
    selectedBills,
    hiddenBills: selectedBills.filter((bill) => !visibleBillSet.has(bill)),
    unselectedBills,
    addableBills: unselectedBills.slice(0, Math.max(MAX_PAYMENT_BILL_COUNT - selectedBills.length, 0)),
  };
}
