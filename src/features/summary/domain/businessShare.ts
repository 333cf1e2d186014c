import * as z from 'zod';

import type {Category} from '@/features/categories/domain/category';

/** Matches `25` and `25%`. */
const PERCENTAGE_PATTERN = /^\d+%?$/;

const PERCENTAGE_ERROR = 'businessShares.percentageInvalid';

/** One expense category in one year. */
export interface CategoryShare {
  category: Category;
  livingSpending: number;
  percentage: number | null;
  previousYearPercentage: number | null;
}

export const percentageTextSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(PERCENTAGE_PATTERN, PERCENTAGE_ERROR)
  .transform(text => parseInt(text, 10))
  .pipe(
    z
      .number(PERCENTAGE_ERROR)
      .min(1, PERCENTAGE_ERROR)
      .max(100, PERCENTAGE_ERROR),
  );

export const businessShareFormSchema = z.object({
  percentage: percentageTextSchema,
});

/** Rounds down to whole yen. */
export function getShareAmount(
  livingSpending: number,
  percentage: number,
): number {
  return Math.floor((livingSpending * percentage) / 100);
}

/** Rounds the running total, so the months add up to exactly the share of the whole year. */
export function getMonthlyShareAmounts(
  monthlySpending: readonly number[],
  percentage: number,
): number[] {
  let runningTotal = 0;
  return monthlySpending.map(spending => {
    const previousShareAmount = getShareAmount(runningTotal, percentage);
    runningTotal += spending;
    return getShareAmount(runningTotal, percentage) - previousShareAmount;
  });
}

/** Copying is offered only while it cannot overwrite a percentage. */
export function canCopyPreviousYear(shares: readonly CategoryShare[]): boolean {
  return (
    shares.every(share => share.percentage === null) &&
    shares.some(share => share.previousYearPercentage !== null)
  );
}
