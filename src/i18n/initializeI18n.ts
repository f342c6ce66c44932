// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../domain/settings/settings';
import { en } from './locales/en/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function initializeI18n(language: Language): void {
  void i18next.use(initReactI18next).init({
    resources: { en: { translation: en } },
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // Titles and file names are inserted as plain text and never read as nested keys.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}
