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
