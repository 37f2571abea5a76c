import { and, eq, sql } from 'drizzle-orm';
import { tickets } from '../../db/schema/index.js';
import { createApiError, createNotFoundError } from '../../utils/apiError.js';
import { TICKET } from '../bills/billTypes.js';

const DETAIL_FIELDS = [
  'article',
  'issuer',
  'officeId',
  'points',
  'speedLimitKmh',
  'measuredSpeedKmh',
  'photoCount',
  'amountWithin30Days',
  'amountWithin60Days',
  'amountAfter60Days',
];
const DETAIL_COLUMNS = Object.fromEntries(DETAIL_FIELDS.map((name) => [name, tickets[name]]));
const NO_DETAILS = Object.fromEntries(DETAIL_FIELDS.map((name) => [name, null]));

/** Adds what only a ticket has to the bills of `ticketService`. `evidenceGateway` is absent without EVIDENCE_URL. */
export function createTicketDetailService({
  database,
  evidenceGateway,
  ticketService,
  ticketRequestService,
  barcodeService,
}) {
  // A person who paid a ticket that was then reassigned still sees the bill, but not its details.
  const selectOwnDetails = database
    .select(DETAIL_COLUMNS)
    .from(tickets)
    .where(and(eq(tickets.ticketNo, sql.placeholder('ticketNo')), eq(tickets.ownerRef, sql.placeholder('userRef'))))
    .prepare('select_ticket_details');

  return {
    async listTickets(userRef, query) {
      const page = await ticketService.listBills(userRef, query);
      const items = await ticketRequestService.addRequests(userRef, page.items);
      return { ...page, items: items.map((ticket) => ({ ...ticket, requests: undefined })) };
    },

    async getTicket({ userRef, isForeignOrEntity }, ticketNo) {
      const [bill, [details]] = await Promise.all([
        ticketService.getBill(userRef, ticketNo),
        selectOwnDetails.execute({ userRef, ticketNo }),
      ]);
      const bills = await barcodeService.addBarcodes(TICKET, [bill], { isForeignOrEntity });
      const [ticket] = await ticketRequestService.addRequests(userRef, bills);
      return { ...ticket, ...(details ?? NO_DETAILS), canViewPhotos: Boolean(evidenceGateway && details?.photoCount) };
    },

    async openPhoto(userRef, { ticketNo, index }, signal) {
      const [details] = await selectOwnDetails.execute({ userRef, ticketNo });
      if (!details) {
        throw createNotFoundError('ticketNo', ticketNo);
      }
      if (index >= (details.photoCount ?? 0)) {
        throw createNotFoundError('index', index);
      }
      if (!evidenceGateway) {
        throw createApiError(404, 'not_found', 'Photos are not served, because EVIDENCE_URL is not set');
      }
      return evidenceGateway.openPhoto(ticketNo, index, signal);
    },
  };
}
