import type {Row} from '../rows/row';
import {
  collectReadings,
  listAmounts,
  listPrices,
  type Readings,
} from './collectReadings';
import type {Summary} from './readSummary';

const MIN_AGREEING_SOURCES = 2;
/** A total this many times larger or smaller than its arithmetic has gained or lost a digit. */
const MAX_PLAUSIBLE_RATIO = 3;
const MAX_TAX_FACTOR = 1.1;

interface TotalReading {
  amount: number | null;
  isConfident: boolean;
}

/** Returns the candidate that the most sources allow, the earliest on a tie. */
function findAgreedAmount(
  candidates: number[],
  sources: number[][],
): number | undefined {
  const sourceSets = sources.map(amounts => new Set(amounts));
  let agreedAmount: number | undefined;
  let bestCount = MIN_AGREEING_SOURCES - 1;
  for (const candidate of candidates) {
    const sourceCount = sourceSets.filter(source =>
      source.has(candidate),
    ).length;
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

function isPlausible(amount: number, estimate: number): boolean {
  return Math.max(amount / estimate, estimate / amount) <= MAX_PLAUSIBLE_RATIO;
}

/** `estimate` is too low when a tax row was not read. */
function isWithinTaxOf(amount: number, estimate: number): boolean {
  return amount >= estimate && amount <= Math.ceil(estimate * MAX_TAX_FACTOR);
}

/** Chooses a total when no stated amount is confirmed by a second source. */
function chooseUnconfirmedTotal(
  rows: Row[],
  readings: Readings,
): number | undefined {
  const {
    labelled,
    cash,
    payment,
    fromSubtotal,
    fromTaxBases,
    fromItems,
    unlabelled,
  } = readings;
  const calculated = [fromSubtotal, fromTaxBases, fromItems];
  const agreedEstimate = findAgreedAmount(
    calculated.flatMap(amounts => amounts.slice(0, 1)),
    [...calculated, unlabelled],
  );
  const labelledAmount = labelled.find(amount =>
    isPlausible(amount, agreedEstimate ?? amount),
  );
  if (labelledAmount !== undefined) return labelledAmount;

  const cashAfterChange = listPrices(rows, ['change']).length > 0 ? cash : [];
  const estimate = agreedEstimate ?? fromSubtotal[0];
  if (estimate === undefined)
    return cashAfterChange[0] ?? findLargestAmount(rows);
  return (
    [...cashAfterChange, ...payment, ...unlabelled].find(amount =>
      isWithinTaxOf(amount, estimate),
    ) ?? estimate
  );
}

/**
 * Checks the amounts that the receipt states (total, cash minus change,
 * payment) against each other and against those that it implies (subtotal,
 * taxable amounts or `itemSums`, each plus tax).
 */
export function chooseTotal(
  rows: Row[],
  summary: Summary,
  itemSums: number[],
): TotalReading {
  const readings = collectReadings(rows, summary, itemSums);
  const sources = Object.values(readings).filter(amounts => amounts.length > 0);

  const confirmedAmount = findAgreedAmount(
    [...readings.labelled, ...readings.cash, ...readings.payment],
    sources,
  );
  if (confirmedAmount !== undefined) {
    return {amount: confirmedAmount, isConfident: true};
  }

  const isOnlySourceLabelled =
    sources.length === 1 && readings.labelled.length > 0;
  return {
    amount: chooseUnconfirmedTotal(rows, readings) ?? null,
    isConfident: isOnlySourceLabelled,
  };
}
