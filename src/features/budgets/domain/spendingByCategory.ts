import {sumBy} from '@/utils/collections';

/** Spending net of refunds by category id. A category without entries is absent. */
export type SpendingByCategory = ReadonlyMap<string, number>;

/**
 * Months without any entry are left out, so the average is right from the second month of use.
 * Returns null unless the average is at least ¥1.
 */
export function getAverageSpending(
  months: readonly SpendingByCategory[],
  categoryId: string,
): number | null {
  const recordedMonths = months.filter(month => month.size > 0);
  if (recordedMonths.length === 0) return null;
  const total = sumBy(recordedMonths, month => month.get(categoryId) ?? 0);
  const average = Math.round(total / recordedMonths.length);
  return average > 0 ? average : null;
}
