import { sql } from 'drizzle-orm';
import { coaches } from '../../db/schema/index.js';
import { parseTimestamp } from '../dateFields.js';
import { createIntegerParser, defineOptional, defineRequired, parseBoolean, parsePlate, parseText } from '../fields.js';
import { createReportTimeCheck, POSITION_FIELDS } from './liveFields.js';
import { PLATE_ALIASES } from './sharedFields.js';

/** The PostgreSQL channel that receives the plate of each stored report. */
export const COACH_CHANNEL = 'coach_reported';

const MAX_SPEED_KMH = 300;

async function notifyStoredReports(transaction) {
  await transaction.execute(sql`
    select count(pg_notify(${COACH_CHANNEL}, plate)) from incoming join coaches using (plate, reported_at)`);
}

/** @type {import('./index.js').RecordType} */
export const coachRecordType = {
  name: 'coaches',
  table: coaches,
  key: ['plate'],
  fields: {
    plate: defineRequired(parsePlate, PLATE_ALIASES),
    operator: defineRequired(parseText, ['業者', '業者名稱', '公司名稱']),
    operatorEn: defineOptional(parseText, ['英文業者名稱']),
    ...POSITION_FIELDS,
    speedKmh: defineRequired(createIntegerParser(0, MAX_SPEED_KMH), ['車速', '時速', '速度']),
    reportedAt: defineRequired(parseTimestamp, ['回報時間', '定位時間']),
    inspectionValid: defineRequired(parseBoolean, ['檢驗合格', '檢驗有效']),
    insuranceValid: defineRequired(parseBoolean, ['保險有效']),
  },
  transform: createReportTimeCheck('reportedAt'),
  updateCondition: sql`incoming.reported_at >= stored.reported_at`,
  afterWrite: notifyStoredReports,
};
