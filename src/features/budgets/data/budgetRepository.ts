import type {Database} from '@/database/database';
import type {BudgetRow} from '@/database/tables';
import type {DateRange, IsoMonth} from '@/utils/dates';

import type {BudgetProgress} from '../domain/budget';
import {getSpendingByCategory} from './categorySpendingRepository';

/** The budgets that apply in `month` by category id, in category order. */
export async function getBudgetAmounts(
  database: Database,
  month: IsoMonth,
): Promise<Map<string, number>> {
  // SQLite reads `amount` from the row that holds the maximum `startMonth`.
  const rows = await database
    .selectFrom('budgets')
    .innerJoin('categories', 'categories.id', 'budgets.categoryId')
    .select(({fn}) => [
      'categoryId',
      'amount',
      fn.max('startMonth').as('startMonth'),
    ])
    .where('startMonth', '<=', month)
    .groupBy('categoryId')
    .having('amount', 'is not', null)
    .orderBy('categories.sortOrder')
    .$narrowType<{amount: number}>()
    .execute();
  return new Map(rows.map(row => [row.categoryId, row.amount]));
}

/** The categories that have a budget in `month`, with their spending in `range`. */
export async function listBudgetProgress(
  database: Database,
  month: IsoMonth,
  range: DateRange,
): Promise<BudgetProgress[]> {
  const budgetAmounts = await getBudgetAmounts(database, month);
  const spending = await getSpendingByCategory(database, range);
  return [...budgetAmounts].map(([categoryId, budget]) => ({
    categoryId,
    budget,
    spending: spending.get(categoryId) ?? 0,
  }));
}

/** The amount applies from `startMonth` until the category's next change. */
export async function saveBudget(
  database: Database,
  budget: BudgetRow,
): Promise<void> {
  const {categoryId, startMonth, amount} = budget;
  await database
    .deleteFrom('budgets')
    .where('categoryId', '=', categoryId)
    .where('startMonth', '=', startMonth)
    .execute();

  // Only changes are stored, so saving the previous amount again undoes an edit completely.
  const earlierAmounts = await getBudgetAmounts(database, startMonth);
  if (amount === (earlierAmounts.get(categoryId) ?? null)) return;
  await database.insertInto('budgets').values(budget).execute();
}
