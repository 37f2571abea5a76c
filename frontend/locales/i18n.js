// Hermes has no Intl.PluralRules, which i18next needs for English plurals.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { zh } from './zh';

/** Each language is named in itself, so that its readers can find it. */
export const LANGUAGE_NAMES = { zh: '繁體中文', en: 'English' };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === 'zh' ? 'zh' : 'en',
  resources: { zh: { translation: zh }, en: { translation: en } },
  fallbackLng: false,
  initAsync: false,
  // React escapes text by itself.
  interpolation: { escapeValue: false },
});
