import { parseArgs } from 'node:util';
import { loadDatabaseConfig, readEnvironment } from '../config/settings.js';
import { runWithDatabase } from '../db/database.js';
import { questionBanks } from '../db/schema/index.js';
import { InvalidRecordsError } from '../records/errors.js';
import { importQuestionBank } from '../records/questions/importQuestionBank.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';

const CLASSES = questionBanks.class.enumValues;
const LOCALES = questionBanks.locale.enumValues;

export const QUESTIONS_USAGE = `npm run import -- questions FILE --class ${CLASSES.join('|')} --locale ${LOCALES.join('|')}`;

function parseArguments(args) {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { class: { type: 'string' }, locale: { type: 'string' }, encoding: { type: 'string', default: 'utf-8' } },
  });
  const { encoding, ...bankKey } = values;
  if (positionals.length !== 1 || !CLASSES.includes(bankKey.class) || !LOCALES.includes(bankKey.locale)) {
    throw new Error(`Usage: ${QUESTIONS_USAGE}`);
  }
  return { bankKey, encoding, filePath: resolveArgumentPath(positionals[0]) };
}

/** @param {string[]} args The command-line arguments after `questions`. */
export async function importQuestions(args) {
  const options = parseArguments(args);
  const { databaseUrl } = loadDatabaseConfig(readEnvironment());
  try {
    const { questionCount, imageCount, skippedCount } = await runWithDatabase(databaseUrl, (database) =>
      importQuestionBank({ database, ...options }),
    );
    console.log(
      `Imported questions: ${questionCount} stored, ${skippedCount} skipped for flags, ${imageCount} images.`,
    );
  } catch (error) {
    throw error instanceof InvalidRecordsError ? new Error(`${error.message}\nThe bank is unchanged.`) : error;
  }
}
