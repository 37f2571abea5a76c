import {
  getMaxInstalmentCount,
  MIN_INSTALMENT_COUNT,
  OBJECTION_DAYS_AFTER_PAYMENT,
} from '../../../shared/ticketRequests.js';
import { createApiError } from '../../utils/apiError.js';
import { addCalendarDays, getTaipeiDate } from '../../utils/time.js';

export const OPEN_STATUSES = ['submitted', 'in_review'];

const createRuleError = (message) => createApiError(409, 'request_not_allowed', message);

// The 30 days for an unpaid ticket start on the day of service, which is not on record, so the office decides those.
// So it does for a settled ticket without `paidAt`, such as one that a former owner paid.
function assertCanObject({ ticketNo, status, paidAt }, request, today) {
  if (status !== 'paid' || !paidAt) {
    return;
  }
  const deadline = addCalendarDays(getTaipeiDate(paidAt), OBJECTION_DAYS_AFTER_PAYMENT);
  if (today > deadline) {
    throw createRuleError(`ticketNo ${ticketNo} is paid, and its objection period ended on ${deadline}`);
  }
}

function assertCanTransfer({ ticketNo, dueDate }, request, today) {
  if (today > dueDate) {
    throw createRuleError(`ticketNo ${ticketNo} was due on ${dueDate}, the last day for a driver_transfer`);
  }
}

function assertCanPayInInstalments({ ticketNo, status, balance }, { instalmentCount }) {
  if (status !== 'unpaid' && status !== 'overdue') {
    throw createRuleError(`ticketNo ${ticketNo} has status "${status}"; expected "unpaid" or "overdue"`);
  }
  const maxCount = getMaxInstalmentCount(balance);
  if (instalmentCount < MIN_INSTALMENT_COUNT || instalmentCount > maxCount) {
    throw createRuleError(
      `instalmentCount is ${instalmentCount}; expected at least ${MIN_INSTALMENT_COUNT}, ` +
        `and at most ${maxCount} for the balance ${balance}`,
    );
  }
}

const ASSERTIONS_BY_TYPE = {
  objection: assertCanObject,
  driver_transfer: assertCanTransfer,
  instalments: assertCanPayInInstalments,
};

/** Throws a 409 unless `request` can be filed for `ticket` on the date `today`. */
export function assertCanFile(ticket, request, today) {
  if (ticket.isVoided) {
    throw createRuleError(`ticketNo ${ticket.ticketNo} is withdrawn`);
  }
  ASSERTIONS_BY_TYPE[request.type](ticket, request, today);
}
