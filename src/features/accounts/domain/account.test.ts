import {getBalanceTotals} from './account';

it('separates assets from liabilities', () => {
  const accounts = [
    {balance: 100_000, balanceToday: 120_000},
    {balance: -30_000, balanceToday: -30_000},
  ];

  expect(getBalanceTotals(accounts)).toEqual({
    balance: 70_000,
    balanceToday: 90_000,
    assets: 100_000,
    liabilities: 30_000,
  });
});
