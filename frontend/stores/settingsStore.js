import { i18n } from '../locales/i18n';
import { createPersistedStore } from './createPersistedStore';

/** `locale` is null until the user chooses one; the phone's language applies until then. */
export const useSettingsStore = createPersistedStore({ name: 'settings', initialState: { locale: null } });

useSettingsStore.subscribe(({ locale }) => {
  if (locale) {
    i18n.changeLanguage(locale);
  }
});

/** @param {'zh' | 'en'} locale */
export function setLocale(locale) {
  useSettingsStore.setState({ locale });
}
