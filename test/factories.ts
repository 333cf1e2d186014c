/** The fake clock's date. */
export const TODAY = '2027-01-19';

export function buildExpense(overrides = {}) {
  return {
    kind: 'expense',
    date: TODAY,
    amount: 1_000,
    categoryId: 'food',
    paymentMethodId: 'cash',
    accountId: null,
    purpose: 'living',
    note: '',
    receiptId: null,
    ...overrides,
  };
}

export function buildIncome(overrides = {}) {
  return buildExpense({
    kind: 'income',
    categoryId: 'salary',
    purpose: null,
    ...overrides,
  });
}

export function buildAccount(overrides = {}) {
  return {
    name: 'Wallet',
    openingBalance: 0,
    icon: 'purse',
    color: 'pink',
    ...overrides,
  };
}

export function buildFridgeItem(overrides = {}) {
  return {
    name: 'Milk',
    quantity: 1,
    unit: '',
    price: null,
    purchasedOn: TODAY,
    bestBefore: '2027-01-26',
    location: 'fridge',
    receiptId: null,
    ...overrides,
  };
}
