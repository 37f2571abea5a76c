import { parseArgs } from 'node:util';
import { loadDatabaseConfig, readEnvironment } from '../config/settings.js';
import { runWithDatabase } from '../db/database.js';
import { parseSince } from '../exports/parseSince.js';
import { EXPORT_TYPES } from '../exports/types/index.js';
import { writeExportFile } from '../exports/writeExportFile.js';
import { formatTaipeiTimestamp } from '../utils/time.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run export -- RECORD_TYPE [--since TIMESTAMP] [--output FILE]
RECORD_TYPE is one of: ${[...EXPORT_TYPES.keys()].join(', ')}`;

function generateFileName({ name }) {
  return `${name}-${formatTaipeiTimestamp(new Date()).replace(/\D/g, '')}.csv`;
}

// The CSV goes to a file, because `npm run` prints its own lines to the standard output.
function parseArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { since: { type: 'string' }, output: { type: 'string' } },
  });
  const exportType = EXPORT_TYPES.get(positionals[0]);
  if (positionals.length !== 1 || !exportType) {
    throw new Error(USAGE);
  }
  return {
    exportType,
    since: parseSince(values.since),
    filePath: resolveArgumentPath(values.output ?? generateFileName(exportType)),
  };
}

await runCommand(async () => {
  const options = parseArguments();
  const { databaseUrl } = loadDatabaseConfig(readEnvironment());
  const { rowCount, nextSince } = await runWithDatabase(databaseUrl, (database) =>
    writeExportFile({ database, ...options }),
  );
  console.log(`Exported ${options.exportType.name}: ${rowCount} written to ${options.filePath}`);
  console.log(`nextSince: ${nextSince.toISOString()}`);
});
