import {parseYen} from '../../../../utils/money';
import type {SkipCause} from '../ledgerCsv';

/** Matches `-1200`, the spelling of every unedited export. */
const PLAIN_INTEGER_PATTERN = /^-?\d+$/;

/** Matches `¥1,200-`. After a yen mark, the dash terminates the amount and is not a minus sign. */
const TERMINATED_AMOUNT_PATTERN = /^([¥\\].*\d|.*円)\.?[-−―ー]$/;

/** Matches `JPY ` in `JPY 1200` and `¥` in `¥(1,200)`. */
const CURRENCY_PATTERN = /^(jpy|[¥\\])\s*|\s*(jpy|yen)$/gi;

/** Matches `(1,200)`, `▲1,200` and `1,200-`. One group holds the unsigned amount. */
const NEGATIVE_PATTERN = /^\((.+)\)$|^[-−–‐ー▲△]\s*(.+)$|^(.+)-$/;

/** Matches `1.2E+03`. */
const EXPONENT_PATTERN = /^\d(\.\d+)?e\+?\d+$/i;

/** Matches `.200` in `1.200`, which is a thousands group in some locales and a fraction in others. */
const POINT_GROUP_PATTERN = /\d\.\d{3}(?![\de])/i;

/** Matches `.00` in `1200.00`. */
const ZERO_FRACTION_PATTERN = /\.0+(?=\D*$)/;

/** Matches `1 ` in `1 200`. */
const SPACE_GROUP_PATTERN = /(\d) (?=\d{3})/g;

function parseUnsignedAmount(text: string): number | null {
  if (EXPONENT_PATTERN.test(text)) {
    return Number.isInteger(Number(text)) ? Number(text) : null;
  }
  return parseYen(
    text.replace(ZERO_FRACTION_PATTERN, '').replace(SPACE_GROUP_PATTERN, '$1,'),
  );
}

/** Reads a signed whole number of yen, as apps, spreadsheets and people write it. */
export function parseAmount(value: string): number | SkipCause {
  if (PLAIN_INTEGER_PATTERN.test(value)) return Number(value);

  const text = value
    .normalize('NFKC')
    .replace(TERMINATED_AMOUNT_PATTERN, '$1')
    .replace(CURRENCY_PATTERN, '');
  if (POINT_GROUP_PATTERN.test(text)) return {reason: 'ambiguousAmount', value};

  const amount = parseUnsignedAmount(text.replace(NEGATIVE_PATTERN, '$1$2$3'));
  if (amount === null) return {reason: 'invalidAmount', value};
  return NEGATIVE_PATTERN.test(text) ? -Math.abs(amount) : amount;
}
