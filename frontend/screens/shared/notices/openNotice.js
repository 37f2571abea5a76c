import { openScreen } from '../../../navigation/navigationRef';
import { openFilteredBills } from '../bills/useBillSelection';

const BILL_FILTERS_BY_TYPE = {
  ticket_overdue: 'overdue',
  ticket_due: 'due_soon',
  fuel_fee_overdue: 'overdue',
  fuel_fee_due: 'due_soon',
};

/** @param {import('./describeNotice').Notice} notice */
export function openNotice({ type, screen, paymentId, kind, plate }) {
  if (type in BILL_FILTERS_BY_TYPE) {
    openFilteredBills(screen, BILL_FILTERS_BY_TYPE[type]);
  } else if (type.startsWith('inspection_')) {
    openScreen('Vehicle', { kind, plate });
  } else {
    openScreen(screen, { paymentId, kind, plate });
  }
}
