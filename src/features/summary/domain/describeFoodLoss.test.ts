import {createI18n} from '@/i18n/createI18n';

import {getFoodLossHeadline} from './describeFoodLoss';

const {t} = createI18n('en');

function getHeadline({prices, foodSpending}) {
  return getFoodLossHeadline(
    {items: prices.map(price => ({price})), foodSpending},
    t,
  );
}

it('states the amount and its share of food spending', () => {
  expect(getHeadline({prices: [100, 200, null], foodSpending: 2_000})).toBe(
    'About ¥300 (15%) of food spending went unused',
  );
});

it('does not round a small loss to 0%', () => {
  expect(getHeadline({prices: [100], foodSpending: 40_000})).toBe(
    'About ¥100 (<1%) of food spending went unused',
  );
});

it('keeps the percentage at exactly 100%', () => {
  expect(getHeadline({prices: [300], foodSpending: 300})).toBe(
    'About ¥300 (100%) of food spending went unused',
  );
});

it('omits the percentage when the loss exceeds food spending', () => {
  expect(getHeadline({prices: [301], foodSpending: 300})).toBe(
    'About ¥301 of food went unused',
  );
});

it.each([0, -500])(
  'needs more data when food spending is ¥%d',
  foodSpending => {
    expect(getHeadline({prices: [300], foodSpending})).toBe(
      'Not enough data yet',
    );
  },
);

it('says so when nothing was discarded', () => {
  expect(getHeadline({prices: [], foodSpending: 2_000})).toBe(
    'No food went to waste',
  );
});

it('counts the items when none has a price', () => {
  expect(getHeadline({prices: [null, null], foodSpending: 2_000})).toBe(
    '2 items went unused',
  );
});
