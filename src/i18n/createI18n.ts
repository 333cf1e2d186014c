import {createInstance, type i18n, type ParseKeys} from 'i18next';

import en from './locales/en.json';
import ja from './locales/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export type Language = 'en' | 'ja';

export type TranslationKey = ParseKeys;

/** The first supported language in `languageCodes`, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(code => code === 'ja' || code === 'en') ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: {en: {translation: en}, ja: {translation: ja}},
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
}
