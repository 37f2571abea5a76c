import { useTranslation } from 'react-i18next';
import { countDaysUntil } from '../utils/dates';
import { createLocaleFormatters } from '../utils/localeFormatters';

const FORMATTERS = { zh: createLocaleFormatters('zh'), en: createLocaleFormatters('en') };
const NAMED_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** @typedef {ReturnType<typeof useLocale>} Localizer */

/** Everything that depends on the language: `t`, `locale`, `describeError` and the formatters. */
export function useLocale() {
  const { t, i18n } = useTranslation();

  /** "today", "in 3 days" or "3 days ago". */
  function formatRelativeDay(value) {
    const dayCount = countDaysUntil(value);
    const textKey = NAMED_DAYS[dayCount] ?? (dayCount > 0 ? 'future' : 'past');
    return t(`common.relativeDays.${textKey}`, { dayCount: Math.abs(dayCount) });
  }

  /** The user's text for an ApiError. An unknown code gets a general message, never the code. */
  function describeError(error) {
    return t([`errors.${error?.code}`, 'errors.unknown']);
  }

  return { t, locale: i18n.language, describeError, formatRelativeDay, ...FORMATTERS[i18n.language] };
}
