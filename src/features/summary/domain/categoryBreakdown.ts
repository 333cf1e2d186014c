import type {SpendingByCategory} from '@/features/budgets/domain/spendingByCategory';
import type {Category} from '@/features/categories/domain/category';
import {sumBy} from '@/utils/collections';

const MAX_SLICE_COUNT = 5;

export interface CategoryTotal {
  category: Category;
  /** Net of refunds, so it can be negative. */
  spending: number;
  /** The fraction of all positive category totals. It is 0 unless `spending` is positive. */
  share: number;
  /** `spending` minus that of the previous month. */
  change: number;
}

interface DonutSlice {
  /** Null for the slice that combines the smallest categories. */
  category: Category | null;
  /** The number of categories in that slice. */
  combinedCount?: number;
  spending: number;
  share: number;
}

/** The categories with spending in either month, largest first. */
export function buildCategoryTotals(
  categories: readonly Category[],
  currentSpending: SpendingByCategory,
  previousSpending: SpendingByCategory,
): CategoryTotal[] {
  const positiveTotal = sumBy([...currentSpending.values()], spending =>
    Math.max(spending, 0),
  );
  return categories
    .map(category => {
      const spending = currentSpending.get(category.id) ?? 0;
      return {
        category,
        spending,
        share: spending > 0 ? spending / positiveTotal : 0,
        change: spending - (previousSpending.get(category.id) ?? 0),
      };
    })
    .filter(({spending, change}) => spending !== 0 || change !== 0)
    .sort((first, second) => second.spending - first.spending);
}

/** `totals` must be largest first. Only positive totals can be drawn. */
export function buildDonutSlices(
  totals: readonly CategoryTotal[],
): DonutSlice[] {
  const positiveTotals = totals.filter(total => total.spending > 0);
  if (positiveTotals.length <= MAX_SLICE_COUNT) return positiveTotals;

  const smallestTotals = positiveTotals.slice(MAX_SLICE_COUNT - 1);
  return [
    ...positiveTotals.slice(0, MAX_SLICE_COUNT - 1),
    {
      category: null,
      combinedCount: smallestTotals.length,
      spending: sumBy(smallestTotals, total => total.spending),
      share: sumBy(smallestTotals, total => total.share),
    },
  ];
}
