import {
  computeMonthlyAmount,
  getMaxInstalmentCount,
  MIN_INSTALMENT_COUNT,
  OBJECTION_DAYS_AFTER_PAYMENT,
} from '../../backend/shared/ticketRequests';
import { isOutstanding } from './bills';
import { addCalendarDays, countDaysUntil } from './dates';

/** @typedef {import('../services/api-types').components['schemas']} Schemas */

export const MAX_PHOTO_COUNT = 5;
export const REQUEST_TYPES = ['objection', 'driver_transfer', 'instalments'];
export const REASONS_BY_TYPE = {
  objection: ['wrong_details', 'unclear_sign', 'emergency', 'other'],
  instalments: ['hardship', 'disaster'],
};

/** @param {{ status: Schemas['TicketRequestStatus'] } | undefined} request */
export const isOpenRequest = (request) => request?.status === 'submitted' || request?.status === 'in_review';

/** The numbers of monthly parts that `balance` can be split into. */
export function listInstalmentCounts(balance) {
  const maxCount = getMaxInstalmentCount(balance);
  return Array.from({ length: maxCount - MIN_INSTALMENT_COUNT + 1 }, (_, index) => MIN_INSTALMENT_COUNT + index);
}

export function computeInstalments(amount, instalmentCount) {
  const monthlyAmount = computeMonthlyAmount(amount, instalmentCount);
  return { monthlyAmount, lastAmount: amount - monthlyAmount * (instalmentCount - 1) };
}

/** A settled ticket has no `paidAt` if a former owner paid it, or if the authority sent no date. */
export const hasObjectionDeadline = (ticket) => ticket.status === 'paid' && Boolean(ticket.paidAt);

/** @param {Schemas['Ticket']} ticket One with `hasObjectionDeadline`. */
export const getObjectionDeadline = (ticket) => addCalendarDays(ticket.paidAt, OBJECTION_DAYS_AFTER_PAYMENT);

const PREDICATES_BY_TYPE = {
  objection: (ticket) => !hasObjectionDeadline(ticket) || countDaysUntil(getObjectionDeadline(ticket)) >= 0,
  driver_transfer: (ticket) => countDaysUntil(ticket.dueDate) >= 0,
  instalments: (ticket) => isOutstanding(ticket) && listInstalmentCounts(ticket.balance).length > 0,
};

/** @param {Schemas['Ticket'] | Schemas['TicketDetail']} ticket A list's copy has only its first request. */
export const listRequests = (ticket) => ticket.requests ?? [ticket.request].filter(Boolean);

export function canFileRequest(ticket, type) {
  return !ticket.isReassigned && !ticket.isVoided && PREDICATES_BY_TYPE[type](ticket);
}
