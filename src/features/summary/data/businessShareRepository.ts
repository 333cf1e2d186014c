import type {Database} from '@/database/database';
import {getSpendingByCategory} from '@/features/budgets/data/categorySpendingRepository';
import {listCategories} from '@/features/categories/data/categoryRepository';

import {getYearRange} from '../domain/businessReport';
import type {CategoryShare} from '../domain/businessShare';

interface BusinessShareInput {
  year: number;
  categoryId: string;
  /** Null removes the share. */
  percentage: number | null;
}

/** The business-use percentages of `year` by category id. */
export async function getBusinessPercentages(
  database: Database,
  year: number,
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('businessShares')
    .selectAll()
    .where('year', '=', year)
    .execute();
  return new Map(rows.map(row => [row.categoryId, row.percentage]));
}

/** Every expense category, in category order. */
export async function listCategoryShares(
  database: Database,
  year: number,
): Promise<CategoryShare[]> {
  const categories = await listCategories(database);
  const spending = await getSpendingByCategory(
    database,
    getYearRange(year),
    'living',
  );
  const percentages = await getBusinessPercentages(database, year);
  const previousPercentages = await getBusinessPercentages(database, year - 1);
  return categories
    .filter(category => category.kind === 'expense')
    .map(category => ({
      category,
      livingSpending: spending.get(category.id) ?? 0,
      percentage: percentages.get(category.id) ?? null,
      previousYearPercentage: previousPercentages.get(category.id) ?? null,
    }));
}

export async function saveBusinessShare(
  database: Database,
  {year, categoryId, percentage}: BusinessShareInput,
): Promise<void> {
  await database
    .deleteFrom('businessShares')
    .where('year', '=', year)
    .where('categoryId', '=', categoryId)
    .execute();
  if (percentage === null) return;
  await database
    .insertInto('businessShares')
    .values({year, categoryId, percentage})
    .execute();
}

export async function copyPreviousYearShares(
  database: Database,
  year: number,
): Promise<void> {
  const percentages = await getBusinessPercentages(database, year - 1);
  for (const [categoryId, percentage] of percentages) {
    await saveBusinessShare(database, {year, categoryId, percentage});
  }
}
