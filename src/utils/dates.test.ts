import {
  addDaysToDate,
  buildIsoDate,
  countDaysBetween,
  countMonthsBetween,
  getDateInMonth,
  shiftMonth,
  toIsoDate,
} from './dates';

it('keeps the local date early in the morning', () => {
  expect(toIsoDate(new Date(2027, 1, 1, 7, 30))).toBe('2027-02-01');
});

it('pads the month and the day', () => {
  expect(buildIsoDate(2027, 1, 5)).toBe('2027-01-05');
});

it('returns null for a date that does not exist', () => {
  expect(buildIsoDate(2027, 2, 29)).toBeNull();
});

it.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-04', '2027-04-30'],
])('clamps day 31 in %s', (month, expected) => {
  expect(getDateInMonth(month, 31)).toBe(expected);
});

it('adds days across a year boundary', () => {
  expect(addDaysToDate('2026-12-30', 7)).toBe('2027-01-06');
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01', -2)).toBe('2026-11');
});

it('counts negative days to an earlier date', () => {
  expect(countDaysBetween('2027-01-19', '2027-01-18')).toBe(-1);
});

it('counts months across a year boundary', () => {
  expect(countMonthsBetween('2026-11', '2027-02')).toBe(3);
});
