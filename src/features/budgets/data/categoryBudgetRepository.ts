import type {Database} from '@/database/database';
import {listCategories} from '@/features/categories/data/categoryRepository';
import {shiftMonth, type IsoMonth} from '@/utils/dates';
import {listRecentMonths} from '@/utils/listRecentMonths';
import {getMonthRange} from '@/utils/monthRange';

import type {CategoryBudget} from '../domain/budget';
import {
  getAverageSpending,
  type SpendingByCategory,
} from '../domain/spendingByCategory';
import {getBudgetAmounts} from './budgetRepository';
import {getSpendingByCategory} from './categorySpendingRepository';

const AVERAGE_MONTH_COUNT = 3;

interface CategoryBudgetOptions {
  month: IsoMonth;
  currentMonth: IsoMonth;
  monthStartDay: number;
}

/** Every expense category. The average covers the last three completed months before `month`. */
export async function listCategoryBudgets(
  database: Database,
  {month, currentMonth, monthStartDay}: CategoryBudgetOptions,
): Promise<CategoryBudget[]> {
  const getMonthSpending = (
    spendingMonth: IsoMonth,
  ): Promise<SpendingByCategory> =>
    getSpendingByCategory(
      database,
      getMonthRange(spendingMonth, monthStartDay),
    );
  const lastCompletedMonth = shiftMonth(
    month < currentMonth ? month : currentMonth,
    -1,
  );
  const recentMonths = listRecentMonths(
    lastCompletedMonth,
    AVERAGE_MONTH_COUNT,
  );

  const categories = await listCategories(database);
  const budgetAmounts = await getBudgetAmounts(database, month);
  const spending = await getMonthSpending(month);
  const recentSpending = await Promise.all(recentMonths.map(getMonthSpending));

  return categories
    .filter(category => category.kind === 'expense')
    .map(category => ({
      category,
      budget: budgetAmounts.get(category.id) ?? null,
      spending: spending.get(category.id) ?? 0,
      averageSpending: getAverageSpending(recentSpending, category.id),
    }));
}
