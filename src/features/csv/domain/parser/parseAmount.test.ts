import {parseAmount} from './parseAmount';

it.each([
  '1200',
  '+1200',
  '1,200',
  '¥1,200',
  '\\1,200',
  '１，２００円',
  '1200.00',
  '1\u00a0200',
  '1.200E+03',
  'JPY 1,200',
  '1200 yen',
  '¥1,200-',
  '￥１，２００．－',
  '1,200円-',
])('reads %s as 1200', text => {
  expect(parseAmount(text)).toBe(1200);
});

it.each([
  '-1200',
  '−1,200',
  '－１２００',
  '-¥1,200',
  '¥-1,200',
  '(1,200)',
  '▲1,200',
  '△ 1200',
  '1200-',
  '¥(1,200)',
  '¥▲1,200',
  '-1.2E+03',
])('reads %s as -1200', text => {
  expect(parseAmount(text)).toBe(-1200);
});

it.each(['1.200', '250.000', '-1.000', '1.200,00'])(
  'reports %s as ambiguous',
  text => {
    expect(parseAmount(text)).toEqual({reason: 'ambiguousAmount', value: text});
  },
);

it.each([
  '',
  '12.5',
  '10.05',
  '12,00',
  '$12',
  '約1200',
  '#VALUE!',
  'NaN',
  'Infinity',
  '0x10',
  '1.25E+01',
])('reports "%s" as invalid', text => {
  expect(parseAmount(text)).toEqual({reason: 'invalidAmount', value: text});
});
