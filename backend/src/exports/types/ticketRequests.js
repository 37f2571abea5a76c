import { eq, inArray } from 'drizzle-orm';
import { people, ticketRequests } from '../../db/schema/index.js';
import { REQUEST_COLUMNS } from '../../services/tickets/ticketRequestService.js';

const COLUMNS = {
  id: ticketRequests.id,
  caseNo: ticketRequests.caseNo,
  ticketNo: ticketRequests.ticketNo,
  ownerRef: ticketRequests.ownerRef,
  officeId: ticketRequests.officeId,
  type: ticketRequests.type,
  status: ticketRequests.status,
  reason: ticketRequests.reason,
  statement: ticketRequests.statement,
  attachmentIds: REQUEST_COLUMNS.attachmentIds,
  driverName: ticketRequests.driverName,
  driverMaskedNationalId: ticketRequests.driverMaskedNationalId,
  driverUserRef: people.userRef,
  amount: ticketRequests.amount,
  instalmentCount: ticketRequests.instalmentCount,
  createdAt: ticketRequests.createdAt,
  updatedAt: ticketRequests.updatedAt,
};

/** @type {import('./index.js').ExportType} */
export const ticketRequestExportType = {
  name: 'ticket-requests',
  fieldNames: Object.keys(COLUMNS),
  changeSource: { table: ticketRequests, key: ticketRequests.id, updatedAt: ticketRequests.updatedAt },
  selectRows: (database, keys) =>
    database
      .select(COLUMNS)
      .from(ticketRequests)
      // The driver is looked up only here, so that nothing about filing tells the member who is on record.
      .leftJoin(people, eq(people.nationalIdHash, ticketRequests.driverNationalIdHash))
      .where(inArray(ticketRequests.id, keys)),
};
