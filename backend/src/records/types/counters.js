import { sql } from 'drizzle-orm';
import { counters } from '../../db/schema/index.js';
import { parseTimestamp } from '../dateFields.js';
import { createIntegerParser, defineOptional, defineRequired, parseKey, parseText } from '../fields.js';
import { createReportTimeCheck } from './liveFields.js';
import { OFFICE_ID_ALIASES } from './sharedFields.js';

const MAX_WAITING_COUNT = 9999;

/** @type {import('./index.js').RecordType} */
export const counterRecordType = {
  name: 'counters',
  table: counters,
  key: ['officeId', 'name'],
  fields: {
    officeId: defineRequired(parseKey, OFFICE_ID_ALIASES),
    name: defineRequired(parseKey, ['窗口', '窗口名稱', '業務名稱']),
    nameEn: defineOptional(parseText, ['英文名稱']),
    waiting: defineRequired(createIntegerParser(0, MAX_WAITING_COUNT), ['等候人數', '等待人數']),
    updatedAt: defineRequired(parseTimestamp, ['更新時間']),
  },
  transform: createReportTimeCheck('updatedAt'),
  updateCondition: sql`incoming.updated_at >= stored.updated_at`,
};
