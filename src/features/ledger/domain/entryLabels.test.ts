import {createI18n} from '@/i18n/createI18n';
import {buildExpense} from '@test/factories';

import {formatEntryAmount, getEntryLabels} from './entryLabels';

const {t} = createI18n('en');

function getLabels(overrides) {
  const entry = buildExpense({
    categoryName: null,
    categoryDefaultKey: 'food',
    paymentMethodName: null,
    paymentMethodDefaultKey: 'cash',
    storeName: null,
    fixedMonth: null,
    ...overrides,
  });
  return getEntryLabels(entry, t);
}

it.each([
  [{note: 'Party', storeName: 'Maruya'}, 'Party'],
  [{storeName: 'Maruya'}, 'Maruya'],
  [{}, 'Food'],
])('titles an entry with %j as %s', (overrides, expected) => {
  expect(getLabels(overrides).title).toBe(expected);
});

it('does not repeat a category title in the subtitle', () => {
  expect(getLabels({}).subtitle).toBe('Cash');
});

it.each([
  [{kind: 'refund'}, ['refund']],
  [{kind: 'businessIncome', purpose: null}, ['business']],
  [{purpose: 'business', fixedMonth: '2027-01'}, ['business', 'fixed']],
  [{kind: 'income', purpose: null, fixedMonth: '2027-01'}, ['recurring']],
])('gives an entry with %j the badges %j', (overrides, expected) => {
  expect(getLabels(overrides).badges).toEqual(expected);
});

it('describes badges and the receipt to screen readers', () => {
  const labels = getLabels({
    note: 'Tea',
    purpose: 'business',
    receiptId: 'receipt',
  });

  expect(labels.accessibilityLabel).toBe(
    'Tea, ¥1,000, Food, Cash, Business, Receipt attached',
  );
});

it.each([
  ['expense', '¥800'],
  ['refund', '−¥800'],
  ['income', '+¥800'],
  ['businessIncome', '+¥800'],
])('formats the amount of kind %s as %s', (kind, expected) => {
  expect(formatEntryAmount({kind, amount: 800})).toBe(expected);
});
