import {
  formatCompactAmount,
  formatDayNumber,
  listCalendarWeeks,
} from './calendar';

it.each([
  ['2026-02-01', '2026-02-28', '2026-02-01', '2026-02-28'],
  ['2027-01-01', '2027-01-31', '2026-12-27', '2027-02-06'],
  ['2026-12-25', '2027-01-24', '2026-12-20', '2027-01-30'],
])(
  'covers %s to %s with whole weeks',
  (start, end, firstSunday, lastSaturday) => {
    const dates = listCalendarWeeks({start, end}).flat();

    expect([dates[0], dates.at(-1)]).toEqual([firstSunday, lastSaturday]);
  },
);

it.each([
  [99_999, 'en', '99,999'],
  [348_200, 'en', '348k'],
  [999_999, 'en', '1M'],
  [-1_250_000, 'en', '−1.25M'],
  [348_200, 'ja', '34.8万'],
  [999_999_999, 'ja', '10億'],
])('formats %d compactly in %s', (amount, language, expected) => {
  expect(formatCompactAmount(amount, language)).toBe(expected);
});

it.each([
  ['2027-02-01', '2027-02-28', '1'],
  ['2027-01-25', '2027-02-24', '2/1'],
])('labels February 1 in the range %s to %s as %s', (start, end, expected) => {
  expect(formatDayNumber('2027-02-01', {start, end})).toBe(expected);
});
