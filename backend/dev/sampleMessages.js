import express from 'express';
import { createAccessMiddleware } from '../src/middleware/access.js';
import { importRecords } from '../src/records/importRecords.js';
import { createItemSource } from '../src/records/sources.js';
import { messageRecordType } from '../src/records/types/messages.js';
import { systemClock } from '../src/utils/time.js';

/** `POST /dev/messages` stores a message in the member's own inbox. A phone cannot use the feed for that. */
export function createSampleMessageRouter({ database, services, config }) {
  const { requireMember } = createAccessMiddleware({ services, config, clock: systemClock });

  async function storeMessage(request, response) {
    const source = createItemSource([{ ...request.body, ownerRef: request.session.userRef }]);
    await importRecords({ database, clock: systemClock, config, recordType: messageRecordType, source });
    response.status(204).end();
  }

  return express.Router().post('/dev/messages', requireMember, express.json(), storeMessage);
}
