import type {ParsedReceipt} from '../../src/features/receipt-capture/domain/parseReceipt';
import {normalizeText} from '../../src/utils/normalizeText';

const MIN_DICE_COEFFICIENT = 0.5;

/** Matches the space in `レジ袋 L`. */
const WHITESPACE_PATTERN = /\s/g;

export const METRICS = [
  'total',
  'date',
  'store',
  'itemRecall',
  'itemPrecision',
] as const;

export interface Score {
  correctCount: number;
  scoredCount: number;
}

export type ReceiptScores = Record<(typeof METRICS)[number], Score>;

interface ExpectedItem {
  name: string;
  amount: number;
}

/** A null value is not scored. */
export interface ExpectedReceipt {
  storeName: string | null;
  date: string | null;
  total: number | null;
  items: ExpectedItem[] | null;
}

function listBigrams(text: string): string[] {
  return Array.from({length: text.length - 1}, (_, index) =>
    text.slice(index, index + 2),
  );
}

/** Counts the pairs when each element of either list is used at most once. */
function countMatches<Actual, Expected>(
  actualValues: Actual[],
  expectedValues: Expected[],
  isMatch: (actual: Actual, expected: Expected) => boolean,
): number {
  const unmatchedValues = [...actualValues];
  for (const expected of expectedValues) {
    const index = unmatchedValues.findIndex(actual =>
      isMatch(actual, expected),
    );
    if (index !== -1) unmatchedValues.splice(index, 1);
  }
  return actualValues.length - unmatchedValues.length;
}

function getDiceCoefficient(first: string, second: string): number {
  const firstBigrams = listBigrams(first);
  const secondBigrams = listBigrams(second);
  const sharedCount = countMatches(firstBigrams, secondBigrams, Object.is);
  return sharedCount === 0
    ? 0
    : (2 * sharedCount) / (firstBigrams.length + secondBigrams.length);
}

function isSameName(actualName: string, expectedName: string): boolean {
  const actual = normalizeText(actualName).replace(WHITESPACE_PATTERN, '');
  const expected = normalizeText(expectedName).replace(WHITESPACE_PATTERN, '');
  return (
    actual.includes(expected) ||
    getDiceCoefficient(actual, expected) >= MIN_DICE_COEFFICIENT
  );
}

function scoreField<Value>(
  actual: Value | null,
  expected: Value | null,
  isMatch: (actual: Value, expected: Value) => boolean = Object.is,
): Score {
  if (expected === null) return {correctCount: 0, scoredCount: 0};
  return {
    correctCount: actual !== null && isMatch(actual, expected) ? 1 : 0,
    scoredCount: 1,
  };
}

export function scoreReceipt(
  actual: ParsedReceipt,
  expected: ExpectedReceipt,
): ReceiptScores {
  const expectedItems = expected.items ?? [];
  const scoredLines = expected.items === null ? [] : actual.lines;
  const correctCount = countMatches(
    scoredLines,
    expectedItems,
    (line, item) =>
      line.amount === item.amount && isSameName(line.text, item.name),
  );
  return {
    total: scoreField(actual.total, expected.total),
    date: scoreField(actual.date, expected.date),
    store: scoreField(actual.storeName, expected.storeName, isSameName),
    itemRecall: {correctCount, scoredCount: expectedItems.length},
    itemPrecision: {correctCount, scoredCount: scoredLines.length},
  };
}
