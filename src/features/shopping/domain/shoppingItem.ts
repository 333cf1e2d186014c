import * as z from 'zod';

import type {ShoppingItemRow, StapleRow} from '@/database/tables';
import {normalizeText} from '@/utils/normalizeText';
import {nameSchema} from '@/utils/validation';

const MAX_QUANTITY_LENGTH = 20;

export interface ShoppingItem extends Omit<ShoppingItemRow, 'checked'> {
  checked: boolean;
}

export type Staple = StapleRow;

/** The fields of both a list item and a staple. */
export const shoppingInputSchema = z.object({
  name: nameSchema,
  quantity: z
    .string()
    .trim()
    .max(MAX_QUANTITY_LENGTH, 'shopping.quantityTooLong'),
});

export type ShoppingInput = z.infer<typeof shoppingInputSchema>;

/** Ignores width, case and kana script: タマゴ finds たまご. */
export function findByName<Item extends {name: string}>(
  items: Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeText(name);
  return items.find(item => normalizeText(item.name) === normalizedName);
}

/** Also rejects the name of any of `otherItems`. */
export function createUniqueInputSchema(
  otherItems: {name: string}[],
): typeof shoppingInputSchema {
  return shoppingInputSchema.extend({
    name: nameSchema.refine(
      name => !findByName(otherItems, name),
      'shopping.duplicateName',
    ),
  });
}
