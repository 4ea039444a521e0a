import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/types/api';
import * as en from './en';
import * as th from './th';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, and i18next then selects `_one` for Thai too, so Thai defines both forms.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, th: { translation: th satisfies typeof en } },
  lng: getLocales()[0].languageCode === 'th' ? 'th' : 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'th' ? 'th' : 'en';
}
