import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {
  INCOME_SUM,
  isEntryInRange,
  SPENDING_SUM,
} from '@/database/entryExpressions';
import {listPaymentMethods} from '@/features/accounts/data/paymentMethodRepository';
import {listBudgetProgress} from '@/features/budgets/data/budgetRepository';
import {getSpendingByCategory} from '@/features/budgets/data/categorySpendingRepository';
import type {BudgetedCategory} from '@/features/budgets/domain/budget';
import {listCategories} from '@/features/categories/data/categoryRepository';
import type {Category} from '@/features/categories/domain/category';
import {selectFilteredEntries} from '@/features/ledger/data/entryFilterQuery';
import {indexById} from '@/utils/collections';
import {shiftMonth} from '@/utils/dates';
import {listRecentMonths} from '@/utils/listRecentMonths';
import {getMonthRange} from '@/utils/monthRange';

import {
  buildCategoryTotals,
  type CategoryTotal,
} from '../domain/categoryBreakdown';
import type {
  MonthSummary,
  MonthTotals,
  PaymentMethodTotal,
  SummaryScope,
} from '../domain/monthSummary';
import {getFoodLoss} from './foodLossRepository';

const TREND_MONTH_COUNT = 12;

/** The methods that have an expense or a refund in the month, largest first. */
async function listPaymentMethodTotals(
  database: Database,
  {month, monthStartDay, purpose}: SummaryScope,
): Promise<PaymentMethodTotal[]> {
  const paymentMethods = indexById(await listPaymentMethods(database));
  const rows = await selectFilteredEntries(
    database,
    {kind: 'expense', purpose},
    [],
  )
    .select(({fn}) => [
      'paymentMethodId',
      SPENDING_SUM.as('spending'),
      fn.countAll<number>().as('entryCount'),
    ])
    .where(isEntryInRange(getMonthRange(month, monthStartDay)))
    .groupBy('paymentMethodId')
    .orderBy('spending', 'desc')
    .execute();
  return rows.flatMap(({paymentMethodId, spending, entryCount}) => {
    const paymentMethod = paymentMethods.get(paymentMethodId);
    return paymentMethod ? {paymentMethod, spending, entryCount} : [];
  });
}

/** The twelve months that end with `month`, oldest first. */
export function listTrendMonths(
  database: Database,
  {month, monthStartDay, purpose}: SummaryScope,
): Promise<MonthTotals[]> {
  // One index range scan per month avoids the sort that GROUP BY would need.
  return listRecentMonths(month, TREND_MONTH_COUNT)
    .map(trendMonth =>
      selectFilteredEntries(database, {purpose}, [])
        .select([
          sql.val(trendMonth).as('month'),
          INCOME_SUM.as('income'),
          SPENDING_SUM.as('spending'),
        ])
        .where(isEntryInRange(getMonthRange(trendMonth, monthStartDay))),
    )
    .reduce((union, query) => union.unionAll(query))
    .execute();
}

async function listCategoryTotals(
  database: Database,
  {month, monthStartDay, purpose}: SummaryScope,
  categories: readonly Category[],
): Promise<CategoryTotal[]> {
  const range = getMonthRange(month, monthStartDay);
  const previousRange = getMonthRange(shiftMonth(month, -1), monthStartDay);
  return buildCategoryTotals(
    categories,
    await getSpendingByCategory(database, range, purpose),
    await getSpendingByCategory(database, previousRange, purpose),
  );
}

async function listBudgetedCategories(
  database: Database,
  {month, monthStartDay}: SummaryScope,
  categories: readonly Category[],
): Promise<BudgetedCategory[]> {
  const categoriesById = indexById(categories);
  const rows = await listBudgetProgress(
    database,
    month,
    getMonthRange(month, monthStartDay),
  );
  return rows.flatMap(({categoryId, budget, spending}) => {
    const category = categoriesById.get(categoryId);
    return category ? {category, budget, spending} : [];
  });
}

/** Everything that the Summary screen shows. */
export async function getMonthSummary(
  database: Database,
  scope: SummaryScope,
): Promise<MonthSummary> {
  const range = getMonthRange(scope.month, scope.monthStartDay);
  const categories = await listCategories(database);
  return {
    scope,
    range,
    categoryTotals: await listCategoryTotals(database, scope, categories),
    paymentMethodTotals: await listPaymentMethodTotals(database, scope),
    trend: await listTrendMonths(database, scope),
    budgets: await listBudgetedCategories(database, scope, categories),
    foodLoss: await getFoodLoss(database, range),
  };
}
