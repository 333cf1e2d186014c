import {formatItemQuantity, formatMeasure, parseQuantity} from './quantity';

it.each([
  ['2', 2],
  ['１．５', 1.5],
  ['.5', 0.5],
  ['1/3', 0.33],
])('parses %s', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

it.each(['', '0', '0.001', '-1', '1/0', '1e3', '100000', 'two'])(
  'rejects %j',
  text => {
    expect(parseQuantity(text)).toBeNull();
  },
);

it.each([
  ['g', '3 g'],
  ['個', '3個'],
  ['', '3'],
])('formats the unit %j', (unit, expected) => {
  expect(formatMeasure({quantity: 3, unit})).toBe(expected);
});

it.each([
  [1, '', ''],
  [2, '', '×2'],
  [1, '本', '1本'],
])(
  'formats %d with the unit %j as %j beside a name',
  (quantity, unit, expected) => {
    expect(formatItemQuantity({quantity, unit})).toBe(expected);
  },
);
