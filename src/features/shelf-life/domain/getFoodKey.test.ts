import {BUILT_IN_SHELF_LIFE_RULES as RULES} from './builtInRules';
import {getFoodKey} from './getFoodKey';

it('is equal for two names of one food', () => {
  expect(getFoodKey('卵', RULES)).toBe(getFoodKey('タマゴ 10個', RULES));
});

it('differs for products that share only a generic rule', () => {
  expect(getFoodKey('カルビー', RULES)).not.toBe(getFoodKey('ロッテ', RULES));
});

it('differs for two unknown names', () => {
  expect(getFoodKey('zzz', RULES)).not.toBe(getFoodKey('qqq', RULES));
});

it.each([
  ['目薬', '胃腸薬'],
  ['シャンプー', 'リンス'],
  ['乾燥剤', '接着剤'],
  ['ポッキー', 'アルフォート'],
])('differs for %s and %s, which share only a category', (name, otherName) => {
  expect(getFoodKey(name, RULES)).not.toBe(getFoodKey(otherName, RULES));
});

it.each([
  ['トイペ', 'トイレットペーパー 12R'],
  ['目薬', 'クール目薬 15ml'],
])('is equal for the goods %s and %s', (name, otherName) => {
  expect(getFoodKey(name, RULES)).toBe(getFoodKey(otherName, RULES));
});
