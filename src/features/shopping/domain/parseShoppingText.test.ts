import {parseMeasure, parseShoppingText} from './parseShoppingText';

it.each([
  ['牛乳 2本', '牛乳', '2本'],
  ['牛乳　２本', '牛乳', '2本'],
  ['豚こま300g', '豚こま', '300g'],
  ['キャベツ 1/2玉', 'キャベツ', '1/2玉'],
  ['納豆×3', '納豆', '3'],
  ['牛乳 1L 2本', '牛乳 1L', '2本'],
  ['単3電池 4本', '単3電池', '4本'],
  ['Eggs 12', 'Eggs', '12'],
  ['Milk x2', 'Milk', '2'],
  ['Pancake mix 2', 'Pancake mix', '2'],
  ['Rice 1.5 kg', 'Rice', '1.5 kg'],
])('splits the quantity from %s', (text, name, quantity) => {
  expect(parseShoppingText(text)).toEqual({name, quantity});
});

it.each([
  '牛乳',
  'R-1',
  '単3電池',
  'Omega 3 eggs',
  'カカオ 72%',
  '100',
  '12個',
])('keeps %s as one name', name => {
  expect(parseShoppingText(name)).toEqual({name, quantity: ''});
});

it.each([
  ['２本', 2, '本'],
  ['1.5 kg', 1.5, 'kg'],
  ['1/2玉', 0.5, '玉'],
  ['', 1, ''],
  ['少し', 1, ''],
  ['2〜3個', 1, ''],
  ['0個', 1, ''],
])('reads the measure of %j', (text, quantity, unit) => {
  expect(parseMeasure(text)).toEqual({quantity, unit});
});
