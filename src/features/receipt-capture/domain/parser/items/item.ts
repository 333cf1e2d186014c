import {sumBy} from '../../../../../utils/collections';
import type {Price} from '../rows/row';

export interface Item {
  /** As printed, with product codes and tax marks. */
  label: string;
  /** Null for a name whose price was not read. */
  price: Price | null;
  quantity: number;
  discount: number;
}

export function getAmount(item: Item): number {
  return item.price?.amount ?? 0;
}

export function getNetAmount(item: Item): number {
  return getAmount(item) - item.discount;
}

export function sumNetAmounts(items: Item[]): number {
  return sumBy(items, getNetAmount);
}

/** Returns `item` with an amount that was calculated rather than read. */
export function replaceAmount(item: Item, amount: number): Item {
  const marks = item.price?.marks ?? '';
  return {
    ...item,
    price: {amount, marks, hasYenSign: true, isBareNumber: false},
  };
}
