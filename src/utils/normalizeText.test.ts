import {normalizeText} from './normalizeText';

it.each([
  ['タマゴ', 'たまご'],
  ['ﾀﾏｺﾞ', 'たまご'],
  ['ＭＩＬＫ', 'milk'],
  ['　牛乳 ', '牛乳'],
  ['コーヒー', 'こーひー'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
