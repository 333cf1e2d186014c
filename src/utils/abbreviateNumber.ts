const ENGLISH_UNITS = [
  {size: 1_000_000_000, suffix: 'B'},
  {size: 1_000_000, suffix: 'M'},
  {size: 1_000, suffix: 'k'},
];

const JAPANESE_UNITS = [
  {size: 100_000_000, suffix: '億'},
  {size: 10_000, suffix: '万'},
];

/** `250000` becomes `250k` or `25万`. Hermes on iOS has no compact number format. */
export function abbreviateNumber(value: number, language: string): string {
  const units = language === 'ja' ? JAPANESE_UNITS : ENGLISH_UNITS;
  const unit = units.find(({size}) => value >= size);
  return unit ? `${value / unit.size}${unit.suffix}` : String(value);
}
