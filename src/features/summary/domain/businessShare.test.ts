import {
  canCopyPreviousYear,
  getMonthlyShareAmounts,
  getShareAmount,
  percentageTextSchema,
} from './businessShare';

it('rounds a share down to whole yen', () => {
  expect(getShareAmount(999, 25)).toBe(249);
});

it('loses no yen to monthly rounding', () => {
  expect(getMonthlyShareAmounts([101, 101, 101, 101], 25)).toEqual([
    25, 25, 25, 26,
  ]);
});

it.each([
  ['1', 1],
  [' 100 ', 100],
  ['２５％', 25],
])('parses the percentage %j', (text, expected) => {
  expect(percentageTextSchema.parse(text)).toBe(expected);
});

it.each(['', '0', '101', '-5', '12.5', '1e1', 'half'])(
  'rejects the percentage %j',
  text => {
    expect(percentageTextSchema.safeParse(text).success).toBe(false);
  },
);

it('does not offer to copy over a percentage that is already set', () => {
  const shares = [
    {percentage: 10, previousYearPercentage: null},
    {percentage: null, previousYearPercentage: 25},
  ];

  expect(canCopyPreviousYear(shares)).toBe(false);
});
