import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';
import { timestamptz } from './columns.js';

const bytea = customType({ dataType: () => 'bytea' });

/** Written by the socket.io adapter, for broadcasts that exceed the size limit of NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamptz().defaultNow(),
  payload: bytea(),
});
