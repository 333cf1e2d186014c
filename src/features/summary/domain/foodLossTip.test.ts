import {selectTipTopic} from './foodLossTip';

it('selects the food group with the largest loss', () => {
  const items = [
    {foodGroup: 'bread', price: 100},
    {foodGroup: 'bread', price: 100},
    {foodGroup: 'meat', price: 500},
  ];

  expect(selectTipTopic(items)).toBe('meat');
});

it('selects the most frequent group when no item has a price', () => {
  const items = [
    {foodGroup: 'meat', price: null},
    {foodGroup: 'bread', price: null},
    {foodGroup: 'bread', price: null},
  ];

  expect(selectTipTopic(items)).toBe('bread');
});

it.each([
  ['leafyGreen', 'leafyGreen'],
  ['carrot', 'vegetable'],
])('gives a vegetable with the %s icon the %s topic', (icon, expected) => {
  expect(selectTipTopic([{foodGroup: 'vegetable', icon, price: 100}])).toBe(
    expected,
  );
});
