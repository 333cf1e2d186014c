import type {Database} from '@/database/database';
import type {BudgetRow} from '@/database/tables';
import type {DateRange, IsoMonth} from '@/utils/dates';

import type {BudgetProgress} from '../domain/budget';
import {getSpendingByCategory} from './categorySpendingRepository';

/** Each category's latest row that starts in or before `month`, in category order. */
function listEffectiveBudgets(
  database: Database,
  month: IsoMonth,
): Promise<BudgetRow[]> {
  // SQLite takes the other columns from the row that holds the maximum.
  return database
    .selectFrom('budgets')
    .innerJoin('categories', 'categories.id', 'budgets.categoryId')
    .select(({fn}) => [
      'categoryId',
      'amount',
      fn.max('startMonth').as('startMonth'),
    ])
    .where('startMonth', '<=', month)
    .groupBy('categoryId')
    .orderBy('categories.sortOrder')
    .execute();
}

/** The categories that have a budget in `month`, with their spending in `range`. */
export async function listBudgetProgress(
  database: Database,
  month: IsoMonth,
  range: DateRange,
): Promise<BudgetProgress[]> {
  const budgets = await listEffectiveBudgets(database, month);
  const spendingByCategory = await getSpendingByCategory(database, range);
  return budgets.flatMap(({categoryId, amount}) =>
    amount === null
      ? []
      : {
          categoryId,
          budget: amount,
          spending: spendingByCategory.get(categoryId) ?? 0,
        },
  );
}

/** The budget applies from `startMonth` until the category's next row. */
export async function saveBudget(
  database: Database,
  budget: BudgetRow,
): Promise<void> {
  await database.replaceInto('budgets').values(budget).execute();
}
