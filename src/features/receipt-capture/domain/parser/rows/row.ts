export const MAX_AMOUNT = 9_999_999;

export interface Price {
  /** Negative for a deduction. */
  amount: number;
  hasYenSign: boolean;
  /** True without a currency sign, comma or tax mark: the number may be a size or a code. */
  isBareNumber: boolean;
  /** The symbols around the number, such as `※`. */
  marks: string;
}

export type RowKind =
  /** An item name, or other text that no rule recognizes. */
  | 'text'
  /** A price with no label. */
  | 'price'
  | 'quantity'
  | 'discount'
  | 'subtotal'
  /** The amount that one tax rate applies to. */
  | 'taxBase'
  | 'tax'
  | 'total'
  | 'tendered'
  | 'change'
  | 'payment'
  /** Points, a balance or another amount that is not part of the bill. */
  | 'reference'
  /** A title, date, address, phone number or identifier. */
  | 'metadata'
  /** A sentence, count or decoration, which never has a price. */
  | 'note';

export interface Row {
  kind: RowKind;
  text: string;
  /** `text` without the price. */
  label: string;
  price: Price | null;
}

export interface PricedRow extends Row {
  price: Price;
}

const SUMMARY_KINDS: RowKind[] = [
  'subtotal',
  'taxBase',
  'tax',
  'total',
  'tendered',
  'change',
  'payment',
];

const KINDS_WITHOUT_LABEL: RowKind[] = [
  'price',
  'quantity',
  'metadata',
  'note',
];

/** Summary rows are the ones printed below the items. */
export function isSummaryRow(row: Row): boolean {
  return SUMMARY_KINDS.includes(row.kind);
}

export function hasPrice(row: Row): row is PricedRow {
  return row.price !== null;
}

export function hasDefinitePrice(row: Row): boolean {
  return row.price !== null && !row.price.isBareNumber;
}

/** The number that ends `ハム 180` or `袋 3円` is part of the name if a price is left over for it. */
export function canTakePrice(row: Row): boolean {
  if (KINDS_WITHOUT_LABEL.includes(row.kind)) return false;
  if (row.price === null) return true;
  return (
    row.kind === 'text' && (row.price.isBareNumber || row.price.marks === '円')
  );
}

export function isValidAmount(amount: number): boolean {
  return amount >= 1 && amount <= MAX_AMOUNT;
}
