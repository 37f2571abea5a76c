import { useLocale } from '../locales/useLocale';
import { toTaipeiFields } from '../utils/dates';
import { getGreetingPeriod, getGreetingName } from '../utils/greeting';
import { useNow } from './useNow';

const GREETING_INTERVAL_MS = 10 * 60 * 1000;

/** "Good morning, 怡君", or "Good morning" without a `name`. */
export function useGreeting(name) {
  const { t } = useLocale();
  const hour = toTaipeiFields(useNow(GREETING_INTERVAL_MS)).getHours();
  const greeting = t(`home.greetings.${getGreetingPeriod(hour)}`);
  return name ? t('home.namedGreeting', { greeting, name: getGreetingName(name) }) : greeting;
}
