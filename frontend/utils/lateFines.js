import { addCalendarDays } from './dates';

// The day after the due date on which each amount starts.
const START_DAYS_BY_FIELD = { amountWithin30Days: 1, amountWithin60Days: 31, amountAfter60Days: 61 };

/**
 * @param {import('../services/api-types').components['schemas']['TicketDetail']} ticket
 * @returns {{ startDate: string, amount: number }[]} The late fines that are on record, earliest first.
 */
export function listLateFines(ticket) {
  return Object.entries(START_DAYS_BY_FIELD)
    .filter(([field]) => ticket[field])
    .map(([field, dayCount]) => ({ startDate: addCalendarDays(ticket.dueDate, dayCount), amount: ticket[field] }));
}
