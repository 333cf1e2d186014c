/** Half of each is also a round number, which labels the middle grid line. */
const SCALE_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8];
const MIN_SCALE_MAXIMUM = 100;
const EMPTY_SCALE_MAXIMUM = 1_000;

/** The smallest round number that no amount exceeds. */
export function getScaleMaximum(amounts: readonly number[]): number {
  if (amounts.every(amount => amount <= 0)) return EMPTY_SCALE_MAXIMUM;
  const largestAmount = Math.max(...amounts, MIN_SCALE_MAXIMUM);
  const magnitude = 10 ** Math.floor(Math.log10(largestAmount));
  const multiplier = SCALE_MULTIPLIERS.find(
    candidate => candidate * magnitude >= largestAmount,
  );
  return (multiplier ?? 10) * magnitude;
}
