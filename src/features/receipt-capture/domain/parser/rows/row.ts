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

/** Summary rows are the ones printed below the items. */
export function isSummaryRow(row: Row): boolean {
  return SUMMARY_KINDS.includes(row.kind);
}

export function hasPrice(row: Row): row is PricedRow {
  return row.price !== null;
}

export function isValidAmount(amount: number): boolean {
  return amount >= 1 && amount <= MAX_AMOUNT;
}
