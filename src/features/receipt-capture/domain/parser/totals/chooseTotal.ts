import {
  hasPrice,
  isValidAmount,
  type Price,
  type Row,
  type RowKind,
} from '../rows/row';
import {getAmountWithoutMisreadYenSign} from '../rows/splitPrice';
import {listAdjustments, type Summary} from './readSummary';

const MIN_AGREEING_SOURCES = 2;
/** A total this many times larger or smaller than its arithmetic has gained or lost a digit. */
const MAX_PLAUSIBLE_RATIO = 3;

export interface TotalReading {
  amount: number | null;
  isConfident: boolean;
}

/** The totals that one independent part of the receipt allows. */
type Source = Set<number>;

function listPrices(rows: Row[], kinds: RowKind[]): Price[] {
  return rows
    .filter(hasPrice)
    .filter(row => kinds.includes(row.kind))
    .map(row => row.price);
}

/** Returns the amounts as read, largest first. */
function listAmounts(prices: Price[]): number[] {
  return prices
    .map(price => Math.abs(price.amount))
    .filter(isValidAmount)
    .sort((first, second) => second - first);
}

function listReadings(prices: Price[]): number[] {
  return [
    ...listAmounts(prices),
    ...prices.flatMap(price => getAmountWithoutMisreadYenSign(price) ?? []),
  ];
}

/** Returns the readings of tendered cash minus change. */
function listCashReadings(rows: Row[]): number[] {
  const tenderedPrices = listPrices(rows, ['tendered']).slice(0, 2);
  const changeReadings = listReadings(listPrices(rows, ['change']).slice(0, 1));
  if (changeReadings.length === 0) return listReadings(tenderedPrices);
  return listReadings(tenderedPrices)
    .flatMap(tendered => changeReadings.map(change => tendered - change))
    .filter(isValidAmount);
}

function listCalculatedReadings(sums: number[], summary: Summary): number[] {
  const adjustments = listAdjustments(summary);
  return sums
    .filter(isValidAmount)
    .flatMap(sum => adjustments.map(adjustment => sum + adjustment))
    .filter(isValidAmount);
}

/** Returns the candidate that the most sources allow, the earliest on a tie. */
function findAgreedAmount(
  candidates: number[],
  sources: Source[],
): number | undefined {
  let agreedAmount: number | undefined;
  let bestCount = MIN_AGREEING_SOURCES - 1;
  for (const candidate of candidates) {
    const sourceCount = sources.filter(source => source.has(candidate)).length;
    if (sourceCount > bestCount) {
      agreedAmount = candidate;
      bestCount = sourceCount;
    }
  }
  return agreedAmount;
}

/** Tender, change, tax, count, point and identifier rows are excluded. */
function findLargestAmount(rows: Row[]): number | undefined {
  const prices = listPrices(rows, [
    'text',
    'price',
    'quantity',
    'subtotal',
    'taxBase',
    'payment',
  ]).filter(price => price.amount > 0);
  return (
    listAmounts(prices.filter(price => !price.isBareNumber))[0] ??
    listAmounts(prices)[0]
  );
}

function isPlausible(
  amount: number,
  calculatedAmount: number | undefined,
): boolean {
  if (calculatedAmount === undefined) return true;
  return (
    Math.max(amount / calculatedAmount, calculatedAmount / amount) <=
    MAX_PLAUSIBLE_RATIO
  );
}

/**
 * Checks the amounts that the receipt states (total, cash minus change,
 * payment) against each other and against those that it implies (subtotal,
 * taxable amounts or `itemSum`, each plus tax).
 */
export function chooseTotal(
  rows: Row[],
  summary: Summary,
  itemSum: number,
): TotalReading {
  const totalPrices = listPrices(rows, ['total']);
  const cashReadings = listCashReadings(rows);
  const stated = [
    listReadings(totalPrices),
    cashReadings,
    listReadings(listPrices(rows, ['payment'])),
  ];
  const calculated = [
    summary.subtotals,
    [summary.taxes.baseSum],
    [itemSum],
  ].map(sums => listCalculatedReadings(sums, summary));
  const unlabelled = listAmounts(listPrices(rows, ['price']));
  const sources = [...stated, ...calculated, unlabelled].map(
    readings => new Set(readings),
  );

  const confirmedAmount = findAgreedAmount(stated.flat(), sources);
  if (confirmedAmount !== undefined)
    return {amount: confirmedAmount, isConfident: true};

  const calculatedAmount = findAgreedAmount(calculated.flat(), sources);
  const labelledAmount = listAmounts(totalPrices).find(amount =>
    isPlausible(amount, calculatedAmount),
  );
  if (labelledAmount !== undefined) {
    const isUncontradicted =
      sources.filter(source => source.size > 0).length === 1;
    return {amount: labelledAmount, isConfident: isUncontradicted};
  }

  const cashAmount =
    listPrices(rows, ['change']).length > 0 ? cashReadings[0] : undefined;
  const subtotalAmount = listCalculatedReadings(summary.subtotals, summary)[0];
  return {
    amount:
      calculatedAmount ??
      cashAmount ??
      subtotalAmount ??
      findLargestAmount(rows) ??
      null,
    isConfident: false,
  };
}
