import * as z from 'zod';

import {CATEGORY_KINDS, DEFAULT_CATEGORY_KEYS} from '@/database/enums';
import {amountSchema} from '@/utils/validation';

import {
  colorSchema,
  hasDisplayName,
  iconSchema,
  idSchema,
  monthSchema,
  requiredTextSchema,
} from './fieldSchemas';

export const categorySchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema.nullable(),
    defaultKey: z.enum(DEFAULT_CATEGORY_KEYS).nullable(),
    kind: z.enum(CATEGORY_KINDS),
    isFood: z.boolean(),
    icon: iconSchema,
    color: colorSchema,
    sortOrder: z.int(),
    importBatchId: idSchema.nullable(),
  })
  .refine(hasDisplayName, {path: ['name']});

export const budgetSchema = z.object({
  categoryId: idSchema,
  startMonth: monthSchema,
  amount: amountSchema.nullable(),
});

export const businessShareSchema = z.object({
  year: z.int(),
  categoryId: idSchema,
  percentage: z.int().min(1).max(100),
});
