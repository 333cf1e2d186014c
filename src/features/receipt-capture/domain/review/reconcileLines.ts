import {allocateAmount} from '@/utils/allocateAmount';
import {sumBy} from '@/utils/collections';

import {
  REDUCED_TAX_PERCENT,
  STANDARD_TAX_PERCENT,
} from '../parser/totals/readTaxes';
import type {ClassifiedLine} from './classifyLines';

export interface Reconciliation {
  status: 'matches' | 'matchesWithTax' | 'itemsUnder' | 'itemsOver';
  /** The absolute difference between the sum of `paidAmounts` and the total. */
  difference: number;
  /** What each line cost after discounts and tax, in line order. */
  paidAmounts: number[];
}

interface SplitAmounts {
  foodAmount: number;
  nonFoodAmount: number;
}

function sumAmounts(amounts: number[]): number {
  return sumBy(amounts, amount => amount);
}

function getNetAmount({amount, discount}: ClassifiedLine): number {
  return (amount ?? 0) - discount;
}

/** Assumes that a typed line is priced without tax. */
function estimatePaidRatio({paidRatio, isFood}: ClassifiedLine): number {
  const taxPercent = isFood ? REDUCED_TAX_PERCENT : STANDARD_TAX_PERCENT;
  return paidRatio ?? 1 + taxPercent / 100;
}

/** Compares `total` with the lines as printed, and then with tax added. */
export function reconcileLines(
  lines: ClassifiedLine[],
  total: number,
): Reconciliation {
  const netAmounts = lines.map(getNetAmount);
  if (sumAmounts(netAmounts) === total) {
    return {status: 'matches', difference: 0, paidAmounts: netAmounts};
  }

  const taxedAmounts = lines.map(
    line => getNetAmount(line) * estimatePaidRatio(line),
  );
  // Rounding changes the tax on a line by less than ¥1.
  const tolerance = lines.filter(
    line => line.paidRatio !== 1 && line.amount !== null,
  ).length;
  if (Math.abs(sumAmounts(taxedAmounts) - total) < tolerance) {
    return {
      status: 'matchesWithTax',
      difference: 0,
      paidAmounts: allocateAmount(total, taxedAmounts),
    };
  }

  const paidAmounts = lines.map(line =>
    Math.round(getNetAmount(line) * (line.paidRatio ?? 1)),
  );
  const excess = sumAmounts(paidAmounts) - total;
  if (excess === 0)
    return {status: 'matchesWithTax', difference: 0, paidAmounts};
  return {
    status: excess > 0 ? 'itemsOver' : 'itemsUnder',
    difference: Math.abs(excess),
    paidAmounts,
  };
}

/** Food takes whatever the non-food lines leave of `total`. Null unless both are ¥1 or more. */
export function splitTotal(
  lines: ClassifiedLine[],
  total: number,
): SplitAmounts | null {
  const {paidAmounts} = reconcileLines(lines, total);
  const nonFoodAmount = sumAmounts(
    paidAmounts.filter((_amount, index) => !lines[index]?.isFood),
  );
  if (nonFoodAmount === 0 || nonFoodAmount >= total) return null;
  return {foodAmount: total - nonFoodAmount, nonFoodAmount};
}
