import {getLedgerMonth, getMonthRange} from './monthRange';

it('covers the calendar month when monthStartDay is 1', () => {
  expect(getMonthRange('2027-02', 1)).toEqual({
    start: '2027-02-01',
    end: '2027-02-28',
  });
});

it('ends on the day before the next monthStartDay', () => {
  expect(getMonthRange('2027-01', 25)).toEqual({
    start: '2027-01-25',
    end: '2027-02-24',
  });
});

it.each([
  ['2027-02-24', '2027-01'],
  ['2027-02-25', '2027-02'],
  ['2027-01-10', '2026-12'],
])('assigns %s to %s when monthStartDay is 25', (date, expected) => {
  expect(getLedgerMonth(date, 25)).toBe(expected);
});
