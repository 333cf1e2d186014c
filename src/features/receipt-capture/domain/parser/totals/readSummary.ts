import {sumBy} from '../../../../../utils/collections';
import {hasPrice, isValidAmount, type Row} from '../rows/row';
import {
  listRatedAmounts,
  readTaxes,
  sumOncePerRate,
  type Taxes,
} from './readTaxes';

/** The figures that lead from the items to the total. */
export interface Summary {
  /** Readings of the subtotal, the likeliest first. */
  subtotals: number[];
  /** The discounts below the subtotal, which apply to the whole receipt. */
  discount: number;
  taxes: Taxes;
}

function readSubtotals(rows: Row[]): number[] {
  const subtotals = listRatedAmounts(rows, 'subtotal');
  const unratedSubtotals = subtotals.filter(
    subtotal => subtotal.percent === null,
  );
  const readings = [
    unratedSubtotals[0]?.amount ?? 0,
    unratedSubtotals.at(-1)?.amount ?? 0,
    sumOncePerRate(subtotals),
  ];
  return [...new Set(readings)].filter(isValidAmount);
}

function readReceiptDiscount(rows: Row[]): number {
  const pricedRows = rows.filter(hasPrice);
  const startIndex = pricedRows.findIndex(
    row => row.kind === 'subtotal' || row.kind === 'total',
  );
  if (startIndex === -1) return 0;
  const discountRows = pricedRows
    .slice(startIndex)
    .filter(row => row.kind === 'discount');
  return sumBy(discountRows, row => Math.abs(row.price.amount));
}

export function readSummary(rows: Row[]): Summary {
  return {
    subtotals: readSubtotals(rows),
    discount: readReceiptDiscount(rows),
    taxes: readTaxes(rows),
  };
}

/**
 * Returns the possible values of the total minus the sum of the items, the
 * likeliest first. A plain `消費税` row may be added or included.
 */
export function listAdjustments({discount, taxes}: Summary): number[] {
  const addedTaxes = taxes.isDeclaredAdded
    ? [...taxes.addedAmounts, 0]
    : [0, ...taxes.addedAmounts];
  return [
    ...new Set(
      [...addedTaxes, ...taxes.includedAmounts].flatMap(tax => [
        tax - discount,
        tax,
      ]),
    ),
  ];
}

/** Returns what the items may add up to, the likeliest first. */
export function listExpectedItemSums(
  summary: Summary,
  total: number | null,
): number[] {
  const sumsFromTotal =
    total === null
      ? []
      : listAdjustments(summary).map(adjustment => total - adjustment);
  return [...new Set([...summary.subtotals, ...sumsFromTotal])].filter(
    isValidAmount,
  );
}

export function isTaxAdded(
  {subtotals, discount, taxes}: Summary,
  itemSum: number,
  total: number | null,
): boolean {
  return (
    taxes.isDeclaredAdded ||
    [...subtotals, itemSum].some(sum =>
      [...taxes.addedAmounts, ...taxes.includedAmounts].some(
        tax => sum - discount + tax === total,
      ),
    )
  );
}
