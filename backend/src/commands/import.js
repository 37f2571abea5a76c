import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadRecordConfig, readEnvironment } from '../config/settings.js';
import { runWithDatabase } from '../db/database.js';
import { createColumnMatcher } from '../records/columnMapping.js';
import { createCsvSource } from '../records/csvSource.js';
import { InvalidRecordsError, quoteValue } from '../records/errors.js';
import { importRecords } from '../records/importRecords.js';
import { createJsonSource } from '../records/sources.js';
import { RECORD_TYPES } from '../records/types/index.js';
import { systemClock } from '../utils/time.js';
import { importQuestions, QUESTIONS_USAGE } from './importQuestions.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const PROGRESS_INTERVAL_ROWS = 50_000;
const USAGE = `Usage: npm run import -- RECORD_TYPE FILE [--encoding big5] [--column HEADER=field]... [--dry-run] [--no-notify]
       ${QUESTIONS_USAGE}
RECORD_TYPE is one of: ${[...RECORD_TYPES.keys()].join(', ')}`;

const OPTIONS = {
  encoding: { type: 'string', default: 'utf-8' },
  column: { type: 'string', multiple: true, default: [] },
  'dry-run': { type: 'boolean' },
  notify: { type: 'boolean' },
};

function parseColumnOverride(argument, { fields }) {
  const [, name, fieldName] = /^(.+)=(.*)$/s.exec(argument) ?? [];
  if (!name || createColumnMatcher(fields)([fieldName])[0].isUnknown) {
    throw new Error(`--column is "${argument}"; expected HEADER=field with one of ${Object.keys(fields).join(', ')}`);
  }
  return [name, fieldName];
}

function parseArguments() {
  const { positionals, values } = parseArgs({ allowPositionals: true, allowNegative: true, options: OPTIONS });
  const [recordTypeName, fileName] = positionals;
  const { encoding, column: columnArguments, 'dry-run': isDryRun, ...options } = values;
  if (positionals.length !== 2 || !RECORD_TYPES.has(recordTypeName)) {
    throw new Error(USAGE);
  }

  const recordType = RECORD_TYPES.get(recordTypeName);
  const columnOverrides = columnArguments.map((argument) => parseColumnOverride(argument, recordType));
  const filePath = resolveArgumentPath(fileName);
  const createSource = path.extname(filePath).toLowerCase() === '.json' ? createJsonSource : createCsvSource;
  return { recordType, source: createSource(filePath, encoding, columnOverrides), options, isDryRun };
}

function printProgress(rowCount) {
  if (rowCount % PROGRESS_INTERVAL_ROWS === 0) {
    console.error(`Read ${rowCount} rows`);
  }
}

function printResult({ rowCount, insertedCount, updatedCount, inserts, updates }, { recordType, source, isDryRun }) {
  if (!isDryRun) {
    console.log(`Imported ${recordType.name}: ${rowCount} read, ${insertedCount} inserted, ${updatedCount} updated.`);
    return;
  }
  for (const { position, key, fieldNames } of [...inserts, ...updates]) {
    const action = fieldNames ? `update ${[...new Set(fieldNames)].join(', ')} of` : 'insert';
    console.log(`${source.positionLabel} ${position}: would ${action} ${quoteValue(key)}`);
  }
  const unlistedCount = insertedCount + updatedCount - inserts.length - updates.length;
  if (unlistedCount > 0) {
    console.log(`… and ${unlistedCount} more`);
  }
  console.log(
    `Dry run of ${recordType.name}: ${rowCount} read, ${insertedCount} to insert, ${updatedCount} to update. Nothing was written.`,
  );
}

async function importRecordFile() {
  const parameters = parseArguments();
  const config = loadRecordConfig(readEnvironment());
  const listeners = { onProgress: printProgress, onWarning: console.log };
  try {
    const result = await runWithDatabase(config.databaseUrl, (database) =>
      importRecords({ ...parameters, ...listeners, database, clock: systemClock, config }),
    );
    printResult(result, parameters);
  } catch (error) {
    throw error instanceof InvalidRecordsError ? new Error(`${error.message}\nNothing was imported.`) : error;
  }
}

const [importType, ...importArguments] = process.argv.slice(2);
await runCommand(() => (importType === 'questions' ? importQuestions(importArguments) : importRecordFile()));
