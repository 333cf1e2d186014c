import {
  hasPrice,
  isSummaryRow,
  isValidAmount,
  type Price,
  type Row,
  type RowKind,
} from '../rows/row';
import {getAmountWithoutMisreadYenSign} from '../rows/splitPrice';
import {listAdjustments, type Summary} from './readSummary';

type Source =
  | 'labelled'
  | 'cash'
  | 'payment'
  | 'fromSubtotal'
  | 'fromTaxBases'
  | 'fromItems'
  | 'unlabelled';

/** The totals that each independent part of the receipt allows, the likeliest first. */
export type Readings = Record<Source, number[]>;

export function listPrices(rows: Row[], kinds: RowKind[]): Price[] {
  return rows
    .filter(hasPrice)
    .filter(row => kinds.includes(row.kind))
    .map(row => row.price);
}

/** Returns the amounts as read, largest first. */
export function listAmounts(prices: Price[]): number[] {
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

/** Below the items, a row with an unknown label may be a total whose label was misread. */
function listUnlabelledAmounts(rows: Row[]): number[] {
  const summaryIndex = rows.findIndex(
    row => isSummaryRow(row) && hasPrice(row),
  );
  const summaryRows = summaryIndex === -1 ? [] : rows.slice(summaryIndex);
  return listAmounts([
    ...listPrices(rows, ['price', 'reference']),
    ...listPrices(summaryRows, ['text']),
  ]);
}

export function collectReadings(
  rows: Row[],
  summary: Summary,
  itemSums: number[],
): Readings {
  return {
    labelled: listReadings(listPrices(rows, ['total'])),
    cash: listCashReadings(rows),
    payment: listReadings(listPrices(rows, ['payment'])),
    fromSubtotal: listCalculatedReadings(summary.subtotals, summary),
    fromTaxBases: listCalculatedReadings([summary.taxes.baseSum], summary),
    fromItems: listCalculatedReadings(itemSums, summary),
    unlabelled: listUnlabelledAmounts(rows),
  };
}
