import {createReceipt} from '@/features/receipts/data/receiptRepository';

export function buildPreset(overrides = {}) {
  return {
    name: 'Lunch',
    kind: 'expense',
    amount: 800,
    categoryId: 'eatingOut',
    paymentMethodId: 'eMoney',
    accountId: null,
    purpose: 'living',
    note: '',
    ...overrides,
  };
}

/** Resolves to the receipt's id. */
export function createTestReceipt(database, overrides = {}) {
  return createReceipt(database, {
    imageFileName: 'receipt.jpg',
    storeName: 'Maruya Market',
    date: null,
    total: null,
    rawText: '',
    lines: [],
    ...overrides,
  });
}
