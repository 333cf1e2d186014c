import {sumBy} from '../../../../../utils/collections';
import type {Row, RowKind} from '../rows/row';

export const REDUCED_TAX_PERCENT = 8;
export const STANDARD_TAX_PERCENT = 10;

/** Matches `8%`, `08%` and `10.00%`. */
const TAX_PERCENT_PATTERN = /(?<!\d)0?(5|8|10)(?:\.0+)? ?%/;
/** Matches `内消費税` and `うち税額`. */
const INCLUDED_TAX_PATTERN = /内|うち|含|込|incl/i;
/** Matches `外税` and `小計(税抜8%)`. */
const ADDED_TAX_PATTERN = /(?<!対象)外|税抜|税別/;

interface RatedAmount {
  amount: number;
  percent: number | null;
  label: string;
}

export interface Taxes {
  /** Readings of the tax that may have been added to the prices, the likeliest first. */
  addedAmounts: number[];
  /** Readings of the tax that the total includes. Prices may still exclude it. */
  includedAmounts: number[];
  /** Whether a label says that prices exclude tax. */
  isDeclaredAdded: boolean;
  /** The sum of the taxable amounts of all rates, or 0. */
  baseSum: number;
  percents: number[];
}

function parsePercent(label: string): number | null {
  const digits = TAX_PERCENT_PATTERN.exec(label)?.[1];
  return digits ? Number(digits) : null;
}

/** A tax row without a rate takes that of the taxable amount above it. */
export function listRatedAmounts(rows: Row[], kind: RowKind): RatedAmount[] {
  return rows.flatMap(({kind: rowKind, label, price}, index) => {
    if (rowKind !== kind || !price || price.amount <= 0) return [];
    const previousRow = rows[index - 1];
    const inheritedPercent =
      kind === 'tax' && previousRow?.kind === 'taxBase'
        ? parsePercent(previousRow.label)
        : null;
    return {
      amount: price.amount,
      percent: parsePercent(label) ?? inheritedPercent,
      label,
    };
  });
}

/** Receipts repeat their tax breakdown, so each rate counts once. */
export function sumOncePerRate(amounts: RatedAmount[]): number {
  return sumBy(
    listPercents(amounts),
    percent => amounts.find(rated => rated.percent === percent)?.amount ?? 0,
  );
}

function listPercents(amounts: RatedAmount[]): number[] {
  return [...new Set(amounts.flatMap(rated => rated.percent ?? []))];
}

/** The tax is printed per rate, as one sum, or both. */
function listTaxReadings(taxes: RatedAmount[]): number[] {
  const readings = [
    sumOncePerRate(taxes),
    taxes.findLast(tax => tax.percent === null)?.amount ?? 0,
    sumBy(taxes, tax => tax.amount),
  ];
  return [...new Set(readings)].filter(amount => amount > 0);
}

export function readTaxes(rows: Row[]): Taxes {
  const bases = listRatedAmounts(rows, 'taxBase');
  const taxes = listRatedAmounts(rows, 'tax');
  const subtotals = listRatedAmounts(rows, 'subtotal');
  const addedTaxes = taxes.filter(tax => !INCLUDED_TAX_PATTERN.test(tax.label));
  const includedTaxes = taxes.filter(tax =>
    INCLUDED_TAX_PATTERN.test(tax.label),
  );
  return {
    addedAmounts: listTaxReadings(addedTaxes),
    includedAmounts: listTaxReadings(includedTaxes),
    isDeclaredAdded: [...bases, ...taxes, ...subtotals].some(({label}) =>
      ADDED_TAX_PATTERN.test(label),
    ),
    baseSum: sumOncePerRate(bases),
    percents: listPercents([...bases, ...taxes]),
  };
}

export function isAllReducedTax(
  {percents, baseSum}: Taxes,
  itemSum: number,
): boolean {
  return (
    baseSum === itemSum &&
    percents.length === 1 &&
    percents[0] === REDUCED_TAX_PERCENT
  );
}
