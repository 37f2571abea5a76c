import { sql } from 'drizzle-orm';
import { coaches } from '../../db/schema/index.js';
import { parseTimestamp } from '../dateFields.js';
import { createIntegerParser, defineOptional, defineRequired, parseBoolean, parsePlate, parseText } from '../fields.js';
import { createReportTimeCheck, POSITION_FIELDS } from './liveFields.js';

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
    plate: defineRequired(parsePlate),
    operator: defineRequired(parseText),
    operatorEn: defineOptional(parseText),
    ...POSITION_FIELDS,
    speedKmh: defineRequired(createIntegerParser(0, MAX_SPEED_KMH)),
    reportedAt: defineRequired(parseTimestamp),
    inspectionValid: defineRequired(parseBoolean),
    insuranceValid: defineRequired(parseBoolean),
  },
  transform: createReportTimeCheck('reportedAt'),
  updateCondition: sql`incoming.reported_at >= stored.reported_at`,
  afterWrite: notifyStoredReports,
};
