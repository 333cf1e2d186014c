import type {Purpose} from '@/database/enums';
import type {Category} from '@/features/categories/domain/category';
import {groupBy, sumBy} from '@/utils/collections';
import type {DateRange, IsoMonth} from '@/utils/dates';
import {listRecentMonths} from '@/utils/listRecentMonths';

import {getMonthlyShareAmounts} from './businessShare';
import type {MonthTotals} from './monthSummary';

/** The entries of one calendar month, category and purpose. Income has no purpose. */
interface CategoryMonthTotals extends MonthTotals {
  categoryId: string;
  purpose: Purpose | null;
}

export interface BusinessReportRow {
  category: Category;
  /** Set when the row is a business-use share of living expenses. */
  percentage: number | null;
  /** January to December. */
  monthlyAmounts: number[];
  amount: number;
}

export interface BusinessReport {
  year: number;
  incomeRows: BusinessReportRow[];
  /** Business expenses, then business-use shares. */
  expenseRows: BusinessReportRow[];
  months: MonthTotals[];
  income: number;
  spending: number;
}

interface BusinessReportInput {
  year: number;
  categories: readonly Category[];
  totals: readonly CategoryMonthTotals[];
  /** Business-use percentages by category id. */
  percentages: ReadonlyMap<string, number>;
}

/** The business year ignores the month start day. */
export function getYearRange(year: number): DateRange {
  return {start: `${year}-01-01`, end: `${year}-12-31`};
}

function buildRow(
  category: Category,
  monthlyAmounts: number[],
  percentage: number | null = null,
): BusinessReportRow {
  return {
    category,
    percentage,
    monthlyAmounts,
    amount: sumBy(monthlyAmounts, amount => amount),
  };
}

/** One row for each category that occurs in `totals`, in category order. */
function buildRows(
  categories: readonly Category[],
  months: readonly IsoMonth[],
  totals: readonly CategoryMonthTotals[],
  field: 'income' | 'spending',
): BusinessReportRow[] {
  const totalsByCategory = groupBy(totals, total => total.categoryId);
  return categories.flatMap(category => {
    const categoryTotals = totalsByCategory.get(category.id);
    if (!categoryTotals) return [];
    const amountByMonth = new Map(
      categoryTotals.map(total => [total.month, total[field]]),
    );
    return buildRow(
      category,
      months.map(month => amountByMonth.get(month) ?? 0),
    );
  });
}

function buildShareRows(
  livingRows: readonly BusinessReportRow[],
  percentages: ReadonlyMap<string, number>,
): BusinessReportRow[] {
  return livingRows.flatMap(({category, monthlyAmounts}) => {
    const percentage = percentages.get(category.id);
    if (percentage === undefined) return [];
    return buildRow(
      category,
      getMonthlyShareAmounts(monthlyAmounts, percentage),
      percentage,
    );
  });
}

export function buildBusinessReport({
  year,
  categories,
  totals,
  percentages,
}: BusinessReportInput): BusinessReport {
  const months = listRecentMonths(`${year}-12`, 12);
  const selectTotals = (purpose: Purpose | null): CategoryMonthTotals[] =>
    totals.filter(total => total.purpose === purpose);

  const incomeRows = buildRows(
    categories,
    months,
    selectTotals(null),
    'income',
  );
  const livingRows = buildRows(
    categories,
    months,
    selectTotals('living'),
    'spending',
  );
  const expenseRows = [
    ...buildRows(categories, months, selectTotals('business'), 'spending'),
    ...buildShareRows(livingRows, percentages),
  ];

  return {
    year,
    incomeRows,
    expenseRows,
    months: months.map((month, index) => ({
      month,
      income: sumBy(incomeRows, row => row.monthlyAmounts[index] ?? 0),
      spending: sumBy(expenseRows, row => row.monthlyAmounts[index] ?? 0),
    })),
    income: sumBy(incomeRows, row => row.amount),
    spending: sumBy(expenseRows, row => row.amount),
  };
}

export function hasReportRows(report: BusinessReport): boolean {
  return report.incomeRows.length > 0 || report.expenseRows.length > 0;
}
