import {TODAY} from '@test/factories';

import {EMPTY_READING} from '../receiptReading';
import {createReviewDraft, isOldReceipt} from './reviewDraft';

const FOOD = {id: 'food', defaultKey: 'food', kind: 'expense', isFood: true};
const SNACKS = {id: 'snacks', defaultKey: null, kind: 'expense', isFood: true};
const OTHER = {
  id: 'other',
  defaultKey: 'other',
  kind: 'expense',
  isFood: false,
};

const PAYMENT_METHODS = [
  {id: 'cash', defaultKey: 'cash', defaultAccountId: null},
  {id: 'voucher', defaultKey: null, defaultAccountId: null},
  {id: 'card', defaultKey: 'card', defaultAccountId: 'bank'},
];

function createDraft({
  reading,
  categories = [SNACKS, FOOD, OTHER],
  lastPaymentMethodId = null,
} = {}) {
  const entryOptions = {categories, paymentMethods: PAYMENT_METHODS};
  return createReviewDraft(
    {...EMPTY_READING, ...reading},
    {entryOptions, lastPaymentMethodId, today: TODAY},
  );
}

it('defaults to today, Food and Cash', () => {
  expect(createDraft()).toMatchObject({
    date: '2027-01-19',
    categoryId: 'food',
    payment: {paymentMethodId: 'cash'},
  });
});

it('uses the last payment method when none was read', () => {
  expect(
    createDraft({lastPaymentMethodId: 'voucher'}).payment.paymentMethodId,
  ).toBe('voucher');
});

it('prefers the payment method on the receipt, with its account', () => {
  const draft = createDraft({
    reading: {paymentMethodKey: 'card'},
    lastPaymentMethodId: 'voucher',
  });

  expect(draft.payment).toEqual({paymentMethodId: 'card', accountId: 'bank'});
});

it('uses another food category when Food was deleted', () => {
  expect(createDraft({categories: [OTHER, SNACKS]}).categoryId).toBe('snacks');
});

it('selects no category when there is no food category', () => {
  expect(createDraft({categories: [OTHER]}).categoryId).toBeNull();
});

it('keeps the shopping list by default for an old receipt', () => {
  expect(createDraft({reading: {date: '2026-12-01'}}).shouldClearShopping).toBe(
    false,
  );
});

it.each([
  ['2027-01-05', false],
  ['2027-01-04', true],
])('treats a receipt from %s as old: %s', (date, expected) => {
  expect(isOldReceipt(date, TODAY)).toBe(expected);
});
