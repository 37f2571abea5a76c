import { subDays } from 'date-fns/subDays';
import { and, eq, exists, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { deleteRowsInJob } from '../../db/database.js';
import { attachments, ticketRequests } from '../../db/schema/index.js';
import { createApiError, createNotFoundError } from '../../utils/apiError.js';
import { sanitizeImage } from './sanitizeImage.js';

const UNUSED_RETENTION_DAYS = 7;
const CLOSED_CASE_RETENTION_DAYS = 180;

/** Gives a new request its attachments, or throws a 404 unless each is an unused one of its owner. */
export async function linkAttachments(transaction, { id: requestId, ownerRef, attachmentIds }) {
  const linkedRows = await transaction
    .update(attachments)
    .set({ requestId, position: sql`array_position(${sql.param(attachmentIds)}::uuid[], ${attachments.id})` })
    .where(
      and(inArray(attachments.id, attachmentIds), eq(attachments.ownerRef, ownerRef), isNull(attachments.requestId)),
    )
    .returning({ id: attachments.id });
  const missingId = attachmentIds.find((id) => !linkedRows.some((row) => row.id === id));
  if (missingId) {
    throw createApiError(404, 'attachment_not_found', `attachmentIds has ${missingId}, which is unknown or in use`);
  }
}

export function createAttachmentService({ database, clock }) {
  async function getContent(id, condition) {
    const [attachment] = await database
      .select({ content: attachments.content })
      .from(attachments)
      .where(and(eq(attachments.id, id), condition));
    if (!attachment) {
      throw createNotFoundError('id', id);
    }
    return attachment.content;
  }

  return {
    async createAttachment(userRef, uploadedContent) {
      const content = await sanitizeImage(uploadedContent);
      const [attachment] = await database
        .insert(attachments)
        .values({ ownerRef: userRef, content, createdAt: clock.now() })
        .returning({ id: attachments.id });
      return attachment;
    },

    getOwnContent: (userRef, id) => getContent(id, eq(attachments.ownerRef, userRef)),

    /** For the authority, which must not see a photo that the member has not sent. */
    getFiledContent: (id) => getContent(id, isNotNull(attachments.requestId)),

    async deleteExpiredAttachments() {
      const isOlderThan = (timestamp, dayCount) => lt(timestamp, subDays(clock.now(), dayCount));
      const isAbandoned = and(isNull(attachments.requestId), isOlderThan(attachments.createdAt, UNUSED_RETENTION_DAYS));
      await deleteRowsInJob(database, attachments, isAbandoned);

      const closedAt = sql`coalesce(${ticketRequests.decidedAt}, ${ticketRequests.withdrawnAt})`;
      const expiredCase = database
        .select({ id: ticketRequests.id })
        .from(ticketRequests)
        .where(and(eq(ticketRequests.id, attachments.requestId), isOlderThan(closedAt, CLOSED_CASE_RETENTION_DAYS)));
      await deleteRowsInJob(database, attachments, exists(expiredCase));
    },
  };
}
