import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { and, eq, sql } from 'drizzle-orm';
import { questionBanks } from '../db/schema/index.js';
import { readBuiltInBank } from './questions/builtInBank.js';

const compressText = promisify(gzip);

export function createQuestionService({ database }) {
  const { version, items, images } = questionBanks;
  const prepareSelect = (name, columns) =>
    database
      .select(columns)
      .from(questionBanks)
      .where(
        and(eq(questionBanks.class, sql.placeholder('class')), eq(questionBanks.locale, sql.placeholder('locale'))),
      )
      .prepare(name);
  const selectVersion = prepareSelect('select_question_bank_version', { version });
  const selectBank = prepareSelect('select_question_bank', { version, items, images });

  // Holds promises, so that concurrent requests share one load.
  const cache = new Map();

  async function loadBank(bankKey) {
    const [importedBank] = await selectBank.execute(bankKey);
    const bank = importedBank
      ? { source: 'official', ...importedBank }
      : { source: 'practice', ...(await readBuiltInBank(bankKey)) };
    const json = JSON.stringify(bank);
    return { bank, jsonLength: json.length, gzippedJson: await compressText(json) };
  }

  return {
    /**
     * Returns the imported bank, or else the built-in one. Every call checks the version, because an import runs in
     * another process.
     *
     * @param {import('./questions/questionBank.js').BankKey} bankKey
     * @returns {Promise<{ bank: object, jsonLength: number, gzippedJson: Buffer }>}
     */
    async getBank(bankKey) {
      const cacheKey = `${bankKey.class}:${bankKey.locale}`;
      const [row] = await selectVersion.execute(bankKey);
      const importedVersion = row?.version ?? null;
      if (cache.get(cacheKey)?.importedVersion !== importedVersion) {
        const result = loadBank(bankKey);
        cache.set(cacheKey, { importedVersion, result });
        result.catch(() => cache.delete(cacheKey));
      }
      return cache.get(cacheKey).result;
    },
  };
}
