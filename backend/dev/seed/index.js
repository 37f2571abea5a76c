import { inArray } from 'drizzle-orm';
import { loadRecordConfig } from '../../src/config/settings.js';
import { runWithDatabase } from '../../src/db/database.js';
import { importRecords } from '../../src/records/importRecords.js';
import { createItemSource } from '../../src/records/sources.js';
import { RECORD_TYPES } from '../../src/records/types/index.js';
import { addCalendarDays, getTaipeiDate, systemClock, TAIPEI_OFFSET } from '../../src/utils/time.js';
import { devEnvironment } from '../devConfig.js';
import { appliedSeeds } from '../devDatabase.js';
import { announcementSeed } from './announcements.js';
import { appointmentSeed } from './appointments.js';
import { fuelFeeSeed } from './fuelFees.js';
import { learnerPermitSeed, licenceSeed, pointEntrySeed } from './licences.js';
import { birthdaySeed, messageSeed } from './members.js';
import { coachSeed, counterSeed } from './liveReports.js';
import { officeSeed } from './offices.js';
import { personSeed } from './people.js';
import { refundSeed } from './refunds.js';
import { slotSeed } from './slots.js';
import { ticketRequestSeed } from './ticketRequests.js';
import { ticketSeed } from './tickets.js';
import { mileageReadingSeed, vehicleSeed } from './vehicles.js';

/**
 * @typedef {object} Seed
 * @property {string} recordType
 * @property {(calendar: ReturnType<typeof createCalendar>, context: object) => object[] | Promise<object[]>} createItems
 *   `context` is `{ database, importItems }`, for a seed that must first write what its items refer to.
 * @property {boolean} [isRepeatable] Runs at every start. Other seeds run once, so that a restart shifts no dates.
 * @property {boolean} [isIncremental] Inserts its missing items at every start, because newer seeds refer to them.
 * @property {(database: object, calendar: object) => Promise<void>} [afterImport] Writes what no record can carry.
 */

/** @type {Seed[]} */
const SEEDS = [
  // One for each record type, in import order.
  officeSeed,
  counterSeed,
  announcementSeed,
  coachSeed,
  personSeed,
  ticketSeed,
  ticketRequestSeed,
  fuelFeeSeed,
  refundSeed,
  vehicleSeed,
  mileageReadingSeed,
  licenceSeed,
  pointEntrySeed,
  learnerPermitSeed,
  slotSeed,
  appointmentSeed,
  messageSeed,
  birthdaySeed,
];

/** `dayOffset` counts days from today in Taipei. */
function createCalendar() {
  const today = getTaipeiDate(systemClock.now());
  const getDate = (dayOffset) => addCalendarDays(today, dayOffset);
  return { getDate, getTimestamp: (dayOffset, time = '09:00') => `${getDate(dayOffset)}T${time}:00${TAIPEI_OFFSET}` };
}

async function listMissingItems(database, recordTypeName, items) {
  const { table, key } = RECORD_TYPES.get(recordTypeName);
  const [keyName] = key;
  const getKey = (item) => item[keyName];
  const storedRows = await database
    .select()
    .from(table)
    .where(inArray(table[keyName], items.map(getKey)));
  const storedKeys = new Set(storedRows.map(getKey));
  return items.filter((item) => !storedKeys.has(getKey(item)));
}

export function seedDatabase(databaseUrl) {
  return runWithDatabase(databaseUrl, async (database) => {
    const config = loadRecordConfig(devEnvironment);
    const appliedNames = (await database.select().from(appliedSeeds)).map((seed) => seed.name);
    const calendar = createCalendar();

    function importItems(recordTypeName, items) {
      const recordType = RECORD_TYPES.get(recordTypeName);
      return importRecords({ database, clock: systemClock, config, recordType, source: createItemSource(items) });
    }

    for (const { recordType, createItems, isRepeatable, isIncremental, afterImport } of SEEDS) {
      if (isRepeatable || isIncremental || !appliedNames.includes(recordType)) {
        const items = await createItems(calendar, { database, importItems });
        await importItems(recordType, isIncremental ? await listMissingItems(database, recordType, items) : items);
        await afterImport?.(database, calendar);
        await database.insert(appliedSeeds).values({ name: recordType }).onConflictDoNothing();
      }
    }
  });
}
