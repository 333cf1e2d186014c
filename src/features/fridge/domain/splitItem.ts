import * as z from 'zod';

import type {FridgeItem} from './fridgeItem';
import {quantityTextSchema, roundQuantity} from './quantity';

const partFormSchema = z.object({quantity: quantityTextSchema});

export interface ItemSplit {
  part: FridgeItem;
  remainder: FridgeItem;
}

/** Divides the price in proportion to `quantity`. The two prices always sum to the original. */
export function splitItem(item: FridgeItem, quantity: number): ItemSplit {
  if (quantity <= 0 || quantity > item.quantity) {
    throw new RangeError(
      `quantity must be above 0 and at most ${item.quantity}, received ${quantity}`,
    );
  }
  const part = {...item, quantity};
  const remainder = {
    ...item,
    quantity: roundQuantity(item.quantity - quantity),
  };
  if (item.price !== null) {
    part.price = Math.round((item.price * quantity) / item.quantity);
    remainder.price = item.price - part.price;
  }
  return {part, remainder};
}

/** A convenient part of `totalQuantity`: 50 of 300 g, 1 of 10 eggs, a quarter of 1 cabbage. */
export function getPartStep(totalQuantity: number): number {
  if (totalQuantity >= 100) return 50;
  if (totalQuantity > 1) return 1;
  return Math.min(0.25, totalQuantity);
}

/** The next larger or smaller part, between one step and `totalQuantity`. */
export function stepPartQuantity(
  quantity: number,
  direction: -1 | 1,
  totalQuantity: number,
): number {
  const step = getPartStep(totalQuantity);
  const nextQuantity = roundQuantity(quantity + direction * step);
  return Math.min(Math.max(nextQuantity, step), totalQuantity);
}

export function createPartFormSchema(
  totalQuantity: number,
): typeof partFormSchema {
  return partFormSchema.refine(({quantity}) => quantity <= totalQuantity, {
    path: ['quantity'],
    error: 'fridge.part.tooLarge',
  });
}
