import { addCalendarDays, countDaysUntil } from './dates';

// The day after the due date on which each amount starts.
const START_DAYS_BY_FIELD = { amountWithin30Days: 1, amountWithin60Days: 31, amountAfter60Days: 61 };

/**
 * A future fine below `ticket.amount` is omitted: the office has raised the amount since, and a fine never falls.
 *
 * @param {import('../services/api-types').components['schemas']['TicketDetail']} ticket
 * @returns {{ startDate: string, amount: number }[]} The late fines that are on record, earliest first.
 */
export function listLateFines(ticket) {
  return Object.entries(START_DAYS_BY_FIELD)
    .filter(([field]) => ticket[field])
    .map(([field, dayCount]) => ({ startDate: addCalendarDays(ticket.dueDate, dayCount), amount: ticket[field] }))
    .filter(({ startDate, amount }) => amount >= ticket.amount || countDaysUntil(startDate) <= 0);
}
