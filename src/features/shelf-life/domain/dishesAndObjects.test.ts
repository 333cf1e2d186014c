import {BUILT_IN_SHELF_LIFE_RULES} from './builtInRules';
import {findShelfLifeRule} from './findShelfLifeRule';

function findRule(name) {
  return findShelfLifeRule(name, BUILT_IN_SHELF_LIFE_RULES);
}

it.each([
  ['チキンカレー', 2],
  ['野菜スープ', 3],
  ['なめこの味噌汁', 2],
  ['きのこのパスタ', 2],
  ['パスタの残り', 3],
  ['ツナ缶の残り', 3],
  ['自家製ミートソース', 3],
  ['惣菜 春雨', 2],
  ['leftover pasta', 3],
  ['ベーコン炒め', 3],
  ['ブロッコリーのマヨネーズ和え', 3],
])('keeps the dish %s in the fridge for %i days', (name, days) => {
  expect(findRule(name)).toMatchObject({location: 'fridge', days});
});

it('does not lengthen the days of a leftover', () => {
  expect(findRule('刺身の残り').days).toBe(1);
});

it.each([
  'パスタ',
  '全粒粉パスタ',
  'ママー スパゲティ',
  'ビーフカレー 中辛',
  'フリーズドライたまごスープ',
  'クッキーサンド',
  '自家製梅酒',
])('keeps the shelf-stable %s in the pantry', name => {
  expect(findRule(name).location).toBe('pantry');
});

it.each([
  'ゼリー型',
  'ラーメン鉢',
  'ミニトマト苗',
  'バジルの種',
  'cheese board',
])('marks the object %s as non-food', name => {
  expect(findRule(name).isFood).toBe(false);
});

it.each([
  '型抜きクッキー',
  '食パン山型',
  'コーヒーブラック',
  '和歌山の種なし柿',
])('ignores the object word in %s', name => {
  expect(findRule(name).isFood).toBe(true);
});
