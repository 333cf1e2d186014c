import en from '@/i18n/locales/en.json';
import ja from '@/i18n/locales/ja.json';
import {normalizeText} from '@/utils/normalizeText';

import {normalizeKeyword} from './parser/keywords';

/** A category or a payment method. */
export interface NamedRecord {
  id: string;
  name: string | null;
  defaultKey: string | null;
}

const DEFAULT_KEYS_BY_NAME = new Map(
  [en, ja]
    .flatMap(messages =>
      Object.entries({
        ...messages.defaultCategories,
        ...messages.defaultPaymentMethods,
      }),
    )
    .map(([defaultKey, name]) => [normalizeKeyword(name), defaultKey]),
);

/** The same in every language: `Food` and `食費` both become `food`. */
export function toCanonicalName(name: string): string {
  return (
    DEFAULT_KEYS_BY_NAME.get(normalizeKeyword(name)) ?? normalizeText(name)
  );
}

/** A default record keeps its canonical name when it is renamed. */
export function getCanonicalName({name, defaultKey}: NamedRecord): string {
  return defaultKey ?? toCanonicalName(name ?? '');
}
