import { announcements } from '../../db/schema/index.js';
import { parseTimestamp } from '../dateFields.js';
import { createTextParser, defineOptional, defineRequired, parseKey, parseText } from '../fields.js';

const parseBody = createTextParser(5000);

/** @type {import('./index.js').RecordType} */
export const announcementRecordType = {
  name: 'announcements',
  table: announcements,
  key: ['id'],
  fields: {
    id: defineRequired(parseKey),
    officeId: defineRequired(parseKey),
    title: defineRequired(parseText),
    titleEn: defineOptional(parseText),
    body: defineRequired(parseBody),
    bodyEn: defineOptional(parseBody),
    publishedAt: defineRequired(parseTimestamp),
    expiresAt: defineOptional(parseTimestamp),
  },
};
