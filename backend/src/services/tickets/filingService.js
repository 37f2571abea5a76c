import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.js';
import { isConstraintViolation } from '../../db/errors.js';
import { acquireTransactionLock } from '../../db/locks.js';
import { people, ticketRequests } from '../../db/schema/index.js';
import { createApiError, createNotFoundError } from '../../utils/apiError.js';
import { getTaipeiDate } from '../../utils/time.js';
import { linkAttachments } from './attachmentService.js';
import { parseRequestContent } from './parseRequestContent.js';
import { assertCanFile } from './requestRules.js';
import { REQUEST_COLUMNS } from './ticketRequestService.js';

// A case number is read out on the phone, so it has none of 0, O, 1, I and L.
const CASE_NO_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateCaseNo() {
  return '####-####'.replaceAll('#', () => CASE_NO_ALPHABET[randomInt(CASE_NO_ALPHABET.length)]);
}

/** Returns true if `request` is stored. Throws a 409 if its ID belongs to a request with other values. */
async function isAlreadyStored(executor, { id, ...request }) {
  const [row] = await executor.select(REQUEST_COLUMNS).from(ticketRequests).where(eq(ticketRequests.id, id));
  if (row && !isDeepStrictEqual(row, { ...row, ...request })) {
    throw createApiError(409, 'request_id_used', `id ${id} belongs to a request with other values`);
  }
  return Boolean(row);
}

export function createFilingService({ database, clock, config, ticketDetailService, ticketRequestService }) {
  async function assertDriverIsOtherPerson({ ownerRef, driverNationalIdHash }) {
    const isOwnNumber = and(eq(people.userRef, ownerRef), eq(people.nationalIdHash, driverNationalIdHash));
    if ((await database.$count(people, isOwnNumber)) > 0) {
      throw createApiError(409, 'driver_is_owner', "driver.nationalId is the member's own");
    }
  }

  async function insertRequest(transaction, request, { plate, offence, offenceEn, officeId, balance, amount }) {
    // A retry can arrive while its original is still being written.
    await acquireTransactionLock(transaction, `ticket-request:${request.id}`);
    if (await isAlreadyStored(transaction, request)) {
      return;
    }
    const ticketSnapshot = { plate, offence, offenceEn, officeId, amount: balance || amount };
    await transaction
      .insert(ticketRequests)
      .values({ ...request, ...ticketSnapshot, caseNo: generateCaseNo(), status: 'submitted', createdAt: clock.now() });
    await linkAttachments(transaction, request);
  }

  async function fileNewRequest(session, request) {
    const { ticketNo, type } = request;
    const ticket = await ticketDetailService.getTicket(session, ticketNo);
    if (ticket.isReassigned) {
      throw createNotFoundError('ticketNo', ticketNo);
    }
    assertCanFile(ticket, request, getTaipeiDate(clock.now()));
    if (type === 'driver_transfer') {
      await assertDriverIsOtherPerson(request);
    }

    try {
      await runTransaction(database, (transaction) => insertRequest(transaction, request, ticket));
    } catch (error) {
      throw isConstraintViolation(error, 'ticket_requests_one_open_request')
        ? createApiError(409, 'request_already_open', `ticketNo ${ticketNo} has an open request of type "${type}"`)
        : error;
    }
  }

  return {
    /** A retry returns the stored request, even if the ticket has changed since. */
    async fileRequest(session, body) {
      const request = {
        id: body.id,
        ownerRef: session.userRef,
        attachmentIds: (body.attachmentIds ?? []).map((attachmentId) => attachmentId.toLowerCase()),
        ...parseRequestContent(body, config.nationalIdHmacKey),
      };
      if (!(await isAlreadyStored(database, request))) {
        await fileNewRequest(session, request);
      }
      return ticketRequestService.getRequest(session.userRef, request.id);
    },
  };
}
