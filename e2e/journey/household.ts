export const PAYDAY = '2027-01-25';

export const WALLET = {
  name: '財布',
  openingBalance: 12_000,
  paymentMethod: '現金',
};
export const BANK = {
  name: '銀行',
  openingBalance: 400_000,
  paymentMethod: '振込',
};
export const TRANSIT_CARD = {
  name: 'ICカード',
  openingBalance: 1_500,
  paymentMethod: '電子マネー',
};
export const CREDIT_CARD = {
  name: 'クレジット',
  openingBalance: -42_000,
  paymentMethod: 'カード',
};

export const RENT = {
  name: '家賃',
  amount: 80_000,
  category: '住まい',
  day: '27日',
};
export const SALARY = {
  kind: '収入',
  name: '給料',
  amount: 280_000,
  category: '給与',
  day: '25日',
};
