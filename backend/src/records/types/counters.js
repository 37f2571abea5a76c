import { sql } from 'drizzle-orm';
import { counters } from '../../db/schema/index.js';
import { parseTimestamp } from '../dateFields.js';
import { createIntegerParser, defineOptional, defineRequired, parseKey, parseText } from '../fields.js';
import { createReportTimeCheck } from './liveFields.js';

const MAX_WAITING_COUNT = 9999;

/** @type {import('./index.js').RecordType} */
export const counterRecordType = {
  name: 'counters',
  table: counters,
  key: ['officeId', 'name'],
  fields: {
    officeId: defineRequired(parseKey),
    name: defineRequired(parseKey),
    nameEn: defineOptional(parseText),
    waiting: defineRequired(createIntegerParser(0, MAX_WAITING_COUNT)),
    updatedAt: defineRequired(parseTimestamp),
  },
  transform: createReportTimeCheck('updatedAt'),
  updateCondition: sql`incoming.updated_at >= stored.updated_at`,
};
