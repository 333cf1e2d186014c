import {getExpiryLevel} from './expiryLevel';

it.each([
  ['2027-01-18', 'expired'],
  ['2027-01-19', 'urgent'],
  ['2027-01-21', 'urgent'],
  ['2027-01-22', 'warning'],
  ['2027-01-24', 'warning'],
  ['2027-01-25', 'normal'],
])('rates %s as %s on 2027-01-19', (bestBefore, expected) => {
  expect(getExpiryLevel(bestBefore, '2027-01-19')).toBe(expected);
});
