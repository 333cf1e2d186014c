import {getAmount, type Item} from './item';

const MAX_QUANTITY = 999;

/** Matches `1,280` and `26.63`. */
const NUMBER_PATTERN = /\d[\d,]*(?:\.\d+)?/g;
/** Matches `30.00L` and `320g`. */
const MEASURE_PATTERN = /[\d.]+ ?(?:m?l|k?g)/gi;
/** Matches `2個` and `数量 2`. */
const COUNT_PATTERN =
  /(?<![\d.])([1-9]\d{0,2}) ?[個コヶ点本枚通杯皿]|数量[ :]*([1-9]\d{0,2})(?![\d.])/;
/** Matches `x 2` in `@198x 2`, and `2 x` in `2 x @198`. */
const MULTIPLIER_PATTERN = /[x×] ?([1-9]\d?)\)?$|^\(?([1-9]\d?) ?[x×@]/i;
/** Matches `4901234567894 2`. */
const CODE_AND_COUNT_PATTERN = /^\d{7,13} ([1-9]\d?)$/;
/** Matches ` @198 2個` in `牛乳 @198 2個`. */
const INLINE_FACTORS_PATTERN =
  /(?: \(?[@単¥]?|\(?[@単¥])[\d,]+[円個コ点]?[ x×*@単¥]+[\d,]+[円個コ点]?\)?$/i;
/** Matches ` 2点` and ` ×2`. `10個` alone is usually the size of a pack. */
const INLINE_COUNT_PATTERN = / (?:([1-9]\d?) ?点|[x×] ?([1-9]\d?))$/i;
/** Matches ` 2` in `生ビール 2`. */
const TRAILING_COLUMN_PATTERN = / ([1-9]\d?) ?[個コ]?$/;
/** Matches `2 ` in `2 生ビール`. */
const LEADING_COLUMN_PATTERN = /^([1-9]\d?) ?[x×]? /i;

interface Factors {
  count: number;
  unitPrice: number | null;
}

function listNumbers(text: string): number[] {
  return (text.replace(MEASURE_PATTERN, '').match(NUMBER_PATTERN) ?? []).map(
    digits => Number(digits.replaceAll(',', '')),
  );
}

function matchCount(pattern: RegExp, text: string): number | null {
  const match = pattern.exec(text);
  return match ? Number(match[1] ?? match[2]) : null;
}

/** Reads `2コX単148`. The count is 1 for goods sold by weight or volume. */
export function parseFactors(text: string): Factors {
  const count =
    matchCount(COUNT_PATTERN, text) ??
    matchCount(MULTIPLIER_PATTERN, text) ??
    matchCount(CODE_AND_COUNT_PATTERN, text);
  if (count === null) return {count: 1, unitPrice: null};
  const unitPrice = listNumbers(text).find(
    value => value !== count && Number.isInteger(value),
  );
  return {count, unitPrice: unitPrice ?? null};
}

/** Returns the count in `text` that, times another number in it, gives `amount`. */
export function findCountForAmount(
  text: string,
  amount: number,
): number | null {
  const {count, unitPrice} = parseFactors(text);
  if (unitPrice !== null && count * unitPrice === amount) return count;
  const integers = listNumbers(text)
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
  const smallerFactor = integers.find(
    (value, index) =>
      value >= 1 &&
      value <= MAX_QUANTITY &&
      integers.includes(amount / value, index + 1),
  );
  return smallerFactor ?? null;
}

function moveCountFromLabel(item: Item, pattern: RegExp): Item | null {
  const quantity = matchCount(pattern, item.label);
  if (quantity === null || getAmount(item) % quantity !== 0) return null;
  return {...item, label: item.label.replace(pattern, ''), quantity};
}

function moveFactorsFromLabel(item: Item): Item | null {
  const match = INLINE_FACTORS_PATTERN.exec(item.label);
  const quantity = match && findCountForAmount(match[0], getAmount(item));
  return quantity
    ? {...item, label: item.label.slice(0, match.index), quantity}
    : null;
}

/** A number beside a name is a quantity only when every item has one. */
function findColumnPattern(items: Item[]): RegExp | undefined {
  if (items.length < 2) return undefined;
  return [TRAILING_COLUMN_PATTERN, LEADING_COLUMN_PATTERN].find(pattern =>
    items.every(item => moveCountFromLabel(item, pattern) !== null),
  );
}

/** Reads the quantities that are printed on the same row as the name. */
export function applyInlineQuantities(items: Item[]): Item[] {
  const countPattern = findColumnPattern(items) ?? INLINE_COUNT_PATTERN;
  return items.map(
    item =>
      moveFactorsFromLabel(item) ??
      moveCountFromLabel(item, countPattern) ??
      item,
  );
}
