import { and, desc, eq, getTableColumns, inArray, ne, sql } from 'drizzle-orm';
import { computeMonthlyAmount } from '../../../shared/ticketRequests.js';
import { inArrayPlaceholder } from '../../db/placeholders.js';
import { ticketRequests } from '../../db/schema/index.js';
import { createApiError, createNotFoundError } from '../../utils/apiError.js';
import { createPage, decodeCursor, PAGE_SIZE } from '../../utils/pagination.js';
import { OPEN_STATUSES } from './requestRules.js';

/** The columns of `ticket_requests`, and the IDs of the request's attachments. */
export const REQUEST_COLUMNS = {
  ...getTableColumns(ticketRequests),
  attachmentIds: sql`array(select id from attachments where request_id = ticket_requests.id order by position)`,
};

function serializeRequest(row) {
  const { driverName, driverMaskedNationalId, amount, instalmentCount } = row;
  return {
    id: row.id,
    caseNo: row.caseNo,
    ticketNo: row.ticketNo,
    plate: row.plate,
    offence: row.offence,
    offenceEn: row.offenceEn,
    officeId: row.officeId,
    amount,
    type: row.type,
    reason: row.reason,
    statement: row.statement,
    attachmentIds: row.attachmentIds,
    driver: driverName && { name: driverName, maskedNationalId: driverMaskedNationalId },
    instalmentCount,
    monthlyAmount: instalmentCount && computeMonthlyAmount(amount, instalmentCount),
    status: row.status,
    reply: row.reply,
    replyEn: row.replyEn,
    createdAt: row.createdAt,
    reviewStartedAt: row.reviewStartedAt,
    decidedAt: row.decidedAt,
    withdrawnAt: row.withdrawnAt,
  };
}

export function createTicketRequestService({ database, clock }) {
  const { id: idColumn, ownerRef, ticketNo, type, status, caseNo, createdAt } = ticketRequests;
  const isOwned = eq(ownerRef, sql.placeholder('userRef'));
  const isOwnedWithId = and(isOwned, eq(idColumn, sql.placeholder('id')));
  const isAfterCursor = sql`(${createdAt}, ${caseNo})
    < (${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorKey')})`;

  const selectRequests = (condition) => database.select(REQUEST_COLUMNS).from(ticketRequests).where(condition);
  const selectRequest = selectRequests(isOwnedWithId).prepare('select_ticket_request');
  const selectPage = selectRequests(and(isOwned, isAfterCursor))
    .orderBy(desc(createdAt), desc(caseNo))
    .limit(PAGE_SIZE + 1)
    .prepare('select_ticket_requests');
  const selectSummaries = database
    .select({ ticketNo, summary: { id: idColumn, type, status } })
    .from(ticketRequests)
    .where(and(isOwned, inArrayPlaceholder(ticketNo, 'ticketNos'), ne(status, 'withdrawn')))
    .orderBy(desc(inArray(status, OPEN_STATUSES)), desc(createdAt))
    .prepare('select_ticket_request_summaries');

  async function getRequest(userRef, id) {
    const [row] = await selectRequest.execute({ userRef, id });
    if (!row) {
      throw createNotFoundError('id', id);
    }
    return serializeRequest(row);
  }

  return {
    getRequest,

    async listRequests(userRef, { cursor }) {
      const rows = await selectPage.execute({ userRef, ...decodeCursor(cursor) });
      return createPage(rows.map(serializeRequest), (request) => [request.createdAt, request.caseNo]);
    },

    /** Replaces each ticket's `hasRequest` with the `requests` that are not withdrawn: open ones first, then the latest. */
    async addRequests(userRef, tickets) {
      const ticketNos = tickets.filter((ticket) => ticket.hasRequest).map((ticket) => ticket.ticketNo);
      const rows = ticketNos.length > 0 ? await selectSummaries.execute({ userRef, ticketNos }) : [];
      const rowsByTicket = Map.groupBy(rows, (row) => row.ticketNo);
      return tickets.map((ticket) => {
        const requests = (rowsByTicket.get(ticket.ticketNo) ?? []).map((row) => row.summary);
        return { ...ticket, hasRequest: undefined, request: requests[0], requests };
      });
    },

    async withdrawRequest(userRef, id) {
      await database
        .update(ticketRequests)
        .set({ status: 'withdrawn', withdrawnAt: clock.now(), updatedAt: sql`now()` })
        .where(and(isOwnedWithId, inArray(status, OPEN_STATUSES)))
        .execute({ userRef, id });
      const request = await getRequest(userRef, id);
      if (request.status !== 'withdrawn') {
        throw createApiError(409, 'request_decided', `Request ${id} has status "${request.status}"`);
      }
      return request;
    },
  };
}
