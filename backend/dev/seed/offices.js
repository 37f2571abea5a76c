import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

const SAMPLE_HOURS = { hours: '週一至週五 08:00–17:00', hoursEn: 'Mon–Fri 08:00–17:00' };

export const OFFICES = parse(readFileSync(new URL('../../data/offices.csv', import.meta.url)), { columns: true });

/** @type {import('./index.js').Seed} */
export const officeSeed = {
  recordType: 'offices',
  createItems: () => OFFICES.map((office) => ({ ...office, ...SAMPLE_HOURS })),
};
