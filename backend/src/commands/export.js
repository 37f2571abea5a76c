import { parseArgs } from 'node:util';
import { loadDatabaseConfig, readEnvironment } from '../config/settings.js';
import { runWithDatabase } from '../db/database.js';
import { parseSince } from '../exports/parseSince.js';
import { writeRosterFile } from '../exports/roster.js';
import { EXPORT_TYPES } from '../exports/types/index.js';
import { writeExportFile } from '../exports/writeExportFile.js';
import { parseDate } from '../records/dateFields.js';
import { formatTaipeiTimestamp } from '../utils/time.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run export -- RECORD_TYPE [--since TIMESTAMP] [--output FILE]
       npm run export -- roster --office ID --date DATE [--output FILE]
RECORD_TYPE is one of: ${[...EXPORT_TYPES.keys()].join(', ')}`;

const OPTIONS = {
  since: { type: 'string' },
  office: { type: 'string' },
  date: { type: 'string' },
  output: { type: 'string' },
};

const generateFileName = (name) => `${name}-${formatTaipeiTimestamp(new Date()).replace(/\D/g, '')}.csv`;

function runWriter(writeFile, options) {
  const { databaseUrl } = loadDatabaseConfig(readEnvironment());
  return runWithDatabase(databaseUrl, (database) => writeFile({ database, ...options }));
}

function parseRosterDate(text) {
  try {
    return parseDate(text.trim());
  } catch (cause) {
    throw new Error(`date: ${cause.message}; received "${text}"`, { cause });
  }
}

async function exportRoster({ office, date, since }, filePath) {
  if (!office || !date || since) {
    throw new Error(USAGE);
  }
  const rowCount = await runWriter(writeRosterFile, { officeId: office, date: parseRosterDate(date), filePath });
  console.log(`Exported roster: ${rowCount} written to ${filePath}`);
}

async function exportChanges(exportType, { office, date, since }, filePath) {
  if (!exportType || office || date) {
    throw new Error(USAGE);
  }
  const { rowCount, nextSince } = await runWriter(writeExportFile, { exportType, since: parseSince(since), filePath });
  console.log(`Exported ${exportType.name}: ${rowCount} written to ${filePath}`);
  console.log(`nextSince: ${nextSince.toISOString()}`);
}

await runCommand(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: OPTIONS });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const [name] = positionals;
  // The CSV goes to a file, because `npm run` prints its own lines to the standard output.
  const filePath = resolveArgumentPath(values.output ?? generateFileName(name));
  await (name === 'roster' ? exportRoster(values, filePath) : exportChanges(EXPORT_TYPES.get(name), values, filePath));
});
