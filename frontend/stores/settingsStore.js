import { i18n } from '../locales/i18n';
import { createPersistedStore } from './createPersistedStore';

/**
 * The phone's language applies while `locale` is null. `isLocaleChosen` says that the current person chose it here;
 * otherwise it came from a profile or from the previous person.
 */
export const useSettingsStore = createPersistedStore({
  name: 'settings',
  initialState: { locale: null, isLocaleChosen: false },
});

useSettingsStore.subscribe(({ locale }) => {
  if (locale) {
    i18n.changeLanguage(locale);
  }
});

/** @param {'zh' | 'en'} locale */
export function chooseLocale(locale) {
  useSettingsStore.setState({ locale, isLocaleChosen: true });
}

/** @param {'zh' | 'en'} locale */
export function adoptProfileLocale(locale) {
  useSettingsStore.setState({ locale });
}

/** Keeps the language on screen, but out of the next member's profile. */
export function clearLocaleChoice() {
  useSettingsStore.setState({ isLocaleChosen: false });
}
