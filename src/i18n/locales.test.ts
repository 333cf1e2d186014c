import {selectLanguage} from './createI18n';
import en from './locales/en.json';
import ja from './locales/ja.json';

/** Matches `{{name}}`. The singular form may omit `{{count}}`. */
const PLACEHOLDER_PATTERN = /\{\{(?!count\b)\w+/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      new Set(text.match(PLACEHOLDER_PATTERN)),
    ]),
  );
}

it('has the same keys in both languages', () => {
  expect(listKeys(ja)).toEqual(listKeys(en));
});

it('has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

it.each([
  [['ja', 'en'], 'ja'],
  [['zh', 'ja'], 'ja'],
  [['fr'], 'en'],
])('selects a language for %j', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
