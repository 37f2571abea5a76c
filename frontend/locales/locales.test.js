import { en } from './en';
import { zh } from './zh';

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? `${prefix}${key.replace(/_(one|other)$/, '')}` : listKeys(value, `${prefix}${key}.`),
  );
}

it('has the same keys in both languages', () => {
  expect(new Set(listKeys(zh))).toEqual(new Set(listKeys(en)));
});

it('forms English plurals without Intl.PluralRules, as on Hermes', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { i18n } = jest.requireActual('./i18n');

  const labels = [1, 2].map((count) => i18n.t('home.summary.ticketCount', { count }));

  expect(labels).toEqual(['1 ticket', '2 tickets']);
});
