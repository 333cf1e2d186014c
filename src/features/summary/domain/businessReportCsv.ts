import type {TFunction} from 'i18next';

import {getCategoryName} from '@/i18n/recordNames';
import {sumBy} from '@/utils/collections';
import type {CsvRow} from '@/utils/csv';

import type {BusinessReport, BusinessReportRow} from './businessReport';
import type {MonthTotals} from './monthSummary';

/** One table with a row per category and a column per month. */
export function buildBusinessReportCsv(
  {incomeRows, expenseRows, months}: BusinessReport,
  t: TFunction,
): CsvRow[] {
  const buildCategoryRow = (kind: string, row: BusinessReportRow): CsvRow => [
    kind,
    getCategoryName(row.category, t),
    row.percentage ?? '',
    row.amount,
    ...row.monthlyAmounts,
  ];
  const buildTotalRow = (
    kind: string,
    getAmount: (totals: MonthTotals) => number,
  ): CsvRow => [
    kind,
    '',
    '',
    sumBy(months, getAmount),
    ...months.map(getAmount),
  ];

  return [
    [
      t('fields.kind'),
      t('fields.category'),
      t('businessShares.percentage'),
      t('businessYear.total'),
      ...months.map(({month}) => month),
    ],
    ...incomeRows.map(row => buildCategoryRow(t('businessYear.income'), row)),
    ...expenseRows.map(row =>
      buildCategoryRow(t('businessYear.expenses'), row),
    ),
    buildTotalRow(t('businessYear.csv.totalIncome'), ({income}) => income),
    buildTotalRow(
      t('businessYear.csv.totalExpenses'),
      ({spending}) => spending,
    ),
    buildTotalRow(
      t('businessYear.profit'),
      ({income, spending}) => income - spending,
    ),
  ];
}
