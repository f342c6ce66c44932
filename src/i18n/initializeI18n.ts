// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../domain/settings/settings';
import { en } from './locales/en/messages';
import { es } from './locales/es/messages';
import { ja } from './locales/ja/messages';
import { zhHans } from './locales/zh-Hans/messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Every English key except the `_one` forms, which Chinese and Japanese do not have. */
type Translation<Messages> = {
  [Key in Exclude<keyof Messages, `${string}_one`>]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};

const RESOURCES: Record<Language, { translation: Translation<typeof en> }> = {
  en: { translation: en },
  'zh-Hans': { translation: zhHans },
  ja: { translation: ja },
  es: { translation: es },
};

export function initializeI18n(language: Language): void {
  void i18next.use(initReactI18next).init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // Titles and file names are inserted as plain text and never read as nested keys.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}
