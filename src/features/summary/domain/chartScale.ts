/** Half of each is also a round number, which labels the middle grid line. */
const SCALE_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8];
const MIN_SCALE_MAXIMUM = 100;
const EMPTY_SCALE_MAXIMUM = 1_000;

const ENGLISH_UNITS = [
  {size: 1_000_000_000, suffix: 'B'},
  {size: 1_000_000, suffix: 'M'},
  {size: 1_000, suffix: 'k'},
];

const JAPANESE_UNITS = [
  {size: 100_000_000, suffix: '億'},
  {size: 10_000, suffix: '万'},
];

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

/** `250000` becomes `250k` or `25万`. Hermes on iOS has no compact number format. */
export function formatScaleLabel(amount: number, language: string): string {
  const units = language === 'ja' ? JAPANESE_UNITS : ENGLISH_UNITS;
  const unit = units.find(({size}) => amount >= size);
  return unit ? `${amount / unit.size}${unit.suffix}` : String(amount);
}
