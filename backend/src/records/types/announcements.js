import { announcements } from '../../db/schema/index.js';
import { parseTimestamp } from '../dateFields.js';
import { defineOptional, defineRequired, parseKey, parseLongText, parseText } from '../fields.js';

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
    body: defineRequired(parseLongText),
    bodyEn: defineOptional(parseLongText),
    publishedAt: defineRequired(parseTimestamp),
    expiresAt: defineOptional(parseTimestamp),
  },
};
