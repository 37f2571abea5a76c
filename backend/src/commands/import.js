import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadRecordConfig, readEnvironment } from '../config/settings.js';
import { runWithDatabase } from '../db/database.js';
import { createCsvSource } from '../records/csvSource.js';
import { InvalidRecordsError } from '../records/errors.js';
import { importRecords } from '../records/importRecords.js';
import { createJsonSource } from '../records/sources.js';
import { RECORD_TYPES } from '../records/types/index.js';
import { systemClock } from '../utils/time.js';
import { importQuestions, QUESTIONS_USAGE } from './importQuestions.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const PROGRESS_INTERVAL_ROWS = 50_000;
const USAGE = `Usage: npm run import -- RECORD_TYPE FILE [--encoding big5] [--no-notify]
       ${QUESTIONS_USAGE}
RECORD_TYPE is one of: ${[...RECORD_TYPES.keys()].join(', ')}`;

function parseArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    allowNegative: true,
    options: { encoding: { type: 'string', default: 'utf-8' }, notify: { type: 'boolean' } },
  });
  const [recordTypeName, fileName] = positionals;
  const { encoding, ...options } = values;
  if (positionals.length !== 2 || !RECORD_TYPES.has(recordTypeName)) {
    throw new Error(USAGE);
  }

  const filePath = resolveArgumentPath(fileName);
  const createSource = path.extname(filePath).toLowerCase() === '.json' ? createJsonSource : createCsvSource;
  return { recordType: RECORD_TYPES.get(recordTypeName), source: createSource(filePath, encoding), options };
}

function printProgress(rowCount) {
  if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
    console.error(`Read ${rowCount} rows`);
  }
}

async function importRecordFile() {
  const { recordType, source, options } = parseArguments();
  const config = loadRecordConfig(readEnvironment());
  try {
    const { rowCount, insertedCount, updatedCount } = await runWithDatabase(config.databaseUrl, (database) =>
      importRecords({ database, clock: systemClock, config, recordType, source, options, onProgress: printProgress }),
    );
    console.log(`Imported ${recordType.name}: ${rowCount} read, ${insertedCount} inserted, ${updatedCount} updated.`);
  } catch (error) {
    throw error instanceof InvalidRecordsError ? new Error(`${error.message}\nNothing was imported.`) : error;
  }
}

const [importType, ...importArguments] = process.argv.slice(2);
await runCommand(() => (importType === 'questions' ? importQuestions(importArguments) : importRecordFile()));
