import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';
import { formatMoney } from '../utils/money.js';
import { formatDate, formatTime } from './formatters.js';

/** Each JSON file in the directory of `locale` is a namespace. */
function readNamespaces(locale) {
  const directory = path.join(import.meta.dirname, locale);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}

export const resources = { zh: readNamespaces('zh'), en: readNamespaces('en') };

const i18n = createInstance();
// Every text is plain text, so values are not HTML-escaped.
await i18n.init({ resources, fallbackLng: 'zh', interpolation: { escapeValue: false } });

// A text applies a formatter by name, as in {{amount, money}}.
i18n.services.formatter.add('money', formatMoney);
i18n.services.formatter.add('date', formatDate);
i18n.services.formatter.add('time', formatTime);

/**
 * Returns i18next's `t` for the file `<locale>/<namespace>.json`.
 *
 * @param {'zh' | 'en'} locale
 * @param {string} namespace
 */
export function getTranslator(locale, namespace) {
  return i18n.getFixedT(locale, namespace);
}
