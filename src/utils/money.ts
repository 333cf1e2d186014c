/** Matches the position between `1` and `200` in `1200`. */
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Matches `¥` and `円` in `¥1,200円`. CP932 encodes the yen sign as a backslash. */
const CURRENCY_MARK_PATTERN = /[¥\\]\s*|\s*円$/g;

/** Matches `-1,200` and `1200`. */
const INTEGER_PATTERN = /^[+-]?(\d+|\d{1,3}(,\d{3})+)$/;

const MINUS_SIGN = '−';

/** `1200` becomes `1,200`. */
export function formatInteger(value: number): string {
  return String(value).replace(THOUSANDS_BOUNDARY_PATTERN, ',');
}

/** `-1200` becomes `−¥1,200`. */
export function formatYen(amount: number): string {
  return `${amount < 0 ? MINUS_SIGN : ''}¥${formatInteger(Math.abs(amount))}`;
}

/** `1200` becomes `+¥1,200`. */
export function formatSignedYen(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatYen(amount)}`;
}

/** `１，２００円` becomes `1200`. Returns null unless `text` is a whole number of yen. */
export function parseYen(text: string): number | null {
  const numberText = text
    .normalize('NFKC')
    .trim()
    .replace(CURRENCY_MARK_PATTERN, '')
    .replace(MINUS_SIGN, '-');
  return INTEGER_PATTERN.test(numberText)
    ? Number(numberText.replaceAll(',', ''))
    : null;
}
