import {createDateParser} from './createDateParser';

function parseDate(value, otherValues = []) {
  return createDateParser([value, ...otherValues])(value);
}

it.each([
  '2026-01-05',
  '2026/1/5',
  '2026.01.05',
  '20260105',
  '２０２６／１／５',
  '2026年1月5日',
  '26年1月5日',
  '2026年1月5日(月)',
  '2026年1月5日 月曜日',
  '2026/1/5 0:00',
  '2026/01/05 午後3:04',
  '2026年1月5日 15時04分',
  'Jan 5, 2026, 3:04 PM',
  '2026-01-05T23:30:00+09:00',
  '2026-01-05T00:00:00.000Z',
  '令和8年1月5日',
  'R8.1.5',
  '5 Jan 2026',
  '05-Jan-26',
  'Monday, January 5, 2026',
  '46027',
])('reads %s as January 5, 2026', value => {
  expect(parseDate(value)).toBe('2026-01-05');
});

it.each([
  ['令和元年5月1日', '2019-05-01'],
  ['H31/4/30', '2019-04-30'],
])('converts the era year of %s', (value, expected) => {
  expect(parseDate(value)).toBe(expected);
});

it.each([
  '2026-02-30',
  '2026/13/1',
  '1月5日',
  '1/5',
  'Jan-26',
  '1969-12-31',
  '2026',
  '1200',
  '2026-01-04T15:00:00Z',
  '合計',
])('reports %s as invalid', value => {
  expect(parseDate(value)).toEqual({reason: 'invalidDate', value});
});

it.each(['01/02/2024', '01.02.2024', '26/11/28'])(
  'reports %s as ambiguous',
  value => {
    expect(parseDate(value)).toEqual({reason: 'ambiguousDate', value});
  },
);

it('reads the day first when another date requires it', () => {
  expect(parseDate('01/02/2024', ['31/01/2024'])).toBe('2024-02-01');
});

it('reads the month first when another date requires it', () => {
  expect(parseDate('1/2/24', ['1/31/24'])).toBe('2024-01-02');
});

it('reads a date that is the same in both orders', () => {
  expect(parseDate('03/03/2024')).toBe('2024-03-03');
});

it('infers no order from a column that mixes both', () => {
  expect(parseDate('01/02/2024', ['31/01/2024', '01/31/2024']).reason).toBe(
    'ambiguousDate',
  );
});

it('infers no order from an invalid date', () => {
  expect(parseDate('01/02/2024', ['31/02/2024']).reason).toBe('ambiguousDate');
});
