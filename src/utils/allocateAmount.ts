import {sumBy} from './collections';

/**
 * Divides `amount` into integer shares in proportion to `weights`. Rounding the running sum instead
 * of each share makes the shares sum to `amount` exactly. Every share is 0 when every weight is 0.
 */
export function allocateAmount(
  amount: number,
  weights: readonly number[],
): number[] {
  const totalWeight = sumBy(weights, weight => weight);
  if (totalWeight === 0) return weights.map(() => 0);
  let weightSum = 0;
  let allocatedSum = 0;
  return weights.map(weight => {
    weightSum += weight;
    const share = Math.round((weightSum / totalWeight) * amount) - allocatedSum;
    allocatedSum += share;
    return share;
  });
}
