import {allocateAmount} from '../../../../../utils/allocateAmount';
import {MAX_AMOUNT} from '../rows/row';
import {REDUCED_TAX_PERCENT, STANDARD_TAX_PERCENT} from '../totals/readTaxes';
import type {ParsedReceiptLine} from '../types';
import {cleanItemNames} from './cleanItemNames';
import {getAmount, type Item} from './item';
import {applyInlineQuantities} from './quantity';

/** Matches `内` (tax included) and `非` (tax exempt). */
const NO_ADDED_TAX_MARK_PATTERN = /[内非込]/;

interface Pricing {
  reducedTaxMarks: Set<string>;
  /** True when the tax breakdown puts every item at the reduced rate. */
  isAllReducedTax: boolean;
  isTaxAdded: boolean;
  /** The rates that the receipt charges. */
  taxPercents: number[];
  /** The total, when the items are known to account for all of it. */
  reconciledTotal: number | null;
}

function getAddedTaxPercent(
  marks: string,
  hasReducedTaxMark: boolean,
  pricing: Pricing,
): number {
  if (!pricing.isTaxAdded || NO_ADDED_TAX_MARK_PATTERN.test(marks)) return 0;
  if (hasReducedTaxMark) return REDUCED_TAX_PERCENT;
  return pricing.taxPercents.length > 0
    ? Math.max(...pricing.taxPercents)
    : STANDARD_TAX_PERCENT;
}

/** `paidAmount` is not rounded yet. */
function buildLine(
  item: Item,
  name: string,
  pricing: Pricing,
): ParsedReceiptLine {
  const marks = item.label.replace(name, '') + (item.price?.marks ?? '');
  const hasReducedTaxMark =
    pricing.isAllReducedTax ||
    [...marks].some(mark => pricing.reducedTaxMarks.has(mark));
  const amount = getAmount(item);
  // A discount larger than the item above it applies to the whole receipt.
  const discount = item.discount <= amount ? item.discount : 0;
  const taxPercent = getAddedTaxPercent(marks, hasReducedTaxMark, pricing);

  return {
    text: name,
    amount,
    quantity: item.quantity,
    discount,
    paidAmount: ((amount - discount) * (100 + taxPercent)) / 100,
    hasReducedTaxMark,
  };
}

/** Most registers round tax down. */
function roundPaidAmount(line: ParsedReceiptLine): ParsedReceiptLine {
  return {
    ...line,
    paidAmount: Math.min(Math.floor(line.paidAmount), MAX_AMOUNT),
  };
}

function scaleToTotal(
  lines: ParsedReceiptLine[],
  total: number,
): ParsedReceiptLine[] {
  const shares = allocateAmount(
    total,
    lines.map(line => line.paidAmount),
  );
  return lines.map((line, index) => ({
    ...line,
    paidAmount: shares[index] ?? 0,
  }));
}

/** Gives each priced item its clean name, its quantity and its share of what was paid. */
export function buildLines(
  items: Item[],
  pricing: Pricing,
): ParsedReceiptLine[] {
  const pricedItems = applyInlineQuantities(
    items.filter(item => getAmount(item) > 0),
  );
  const names = cleanItemNames(pricedItems.map(item => item.label));
  const lines = pricedItems.map((item, index) =>
    buildLine(item, names[index] ?? item.label, pricing),
  );
  return pricing.reconciledTotal === null
    ? lines.map(roundPaidAmount)
    : scaleToTotal(lines, pricing.reconciledTotal);
}
