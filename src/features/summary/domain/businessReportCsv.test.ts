import {createI18n} from '@/i18n/createI18n';

import {buildBusinessReportCsv} from './businessReportCsv';

it('writes category rows followed by the totals and the profit', () => {
  const report = {
    incomeRows: [
      {
        category: {name: 'Sales'},
        percentage: null,
        amount: 900,
        monthlyAmounts: [900, 0],
      },
    ],
    expenseRows: [
      {
        category: {name: 'Rent'},
        percentage: 25,
        amount: 400,
        monthlyAmounts: [200, 200],
      },
    ],
    months: [
      {month: '2026-01', income: 900, spending: 200},
      {month: '2026-02', income: 0, spending: 200},
    ],
  };

  expect(buildBusinessReportCsv(report, createI18n('en').t)).toEqual([
    [
      'Kind',
      'Category',
      'Business-use percentage',
      'Total',
      '2026-01',
      '2026-02',
    ],
    ['Income', 'Sales', '', 900, 900, 0],
    ['Expenses', 'Rent', 25, 400, 200, 200],
    ['Total income', '', '', 900, 900, 0],
    ['Total expenses', '', '', 400, 200, 200],
    ['Profit', '', '', 500, 700, -200],
  ]);
});
