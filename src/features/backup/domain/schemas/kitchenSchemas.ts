import * as z from 'zod';

import {FRIDGE_ITEM_STATUSES, STORAGE_LOCATIONS} from '@/database/enums';
import {FOOD_GROUPS} from '@/features/shelf-life/domain/shelfLifeRule';
import {isoDateSchema} from '@/utils/validation';

import {
  iconSchema,
  idSchema,
  requiredTextSchema,
  timestampSchema,
} from './fieldSchemas';

export const fridgeItemSchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema,
    quantity: z.number().positive(),
    unit: z.string(),
    price: z.int().nonnegative().nullable(),
    purchasedOn: isoDateSchema,
    bestBefore: isoDateSchema,
    location: z.enum(STORAGE_LOCATIONS),
    status: z.enum(FRIDGE_ITEM_STATUSES),
    closedOn: isoDateSchema.nullable(),
    receiptId: idSchema.nullable(),
  })
  .refine(
    ({status, closedOn}) => (closedOn === null) === (status === 'inStock'),
    {path: ['closedOn']},
  );

export const shelfLifeRuleSchema = z.object({
  keyword: requiredTextSchema,
  foodId: z.string(),
  foodGroup: z.enum(FOOD_GROUPS),
  isFood: z.boolean(),
  days: z.int().nonnegative(),
  freezerDays: z.int().nonnegative().nullable(),
  location: z.enum(STORAGE_LOCATIONS),
  icon: iconSchema,
  builtIn: z.boolean(),
});

export const shoppingItemSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  quantity: z.string(),
  checked: z.boolean(),
  createdAt: timestampSchema,
});

export const stapleSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  defaultQuantity: z.string(),
  createdAt: timestampSchema,
});
