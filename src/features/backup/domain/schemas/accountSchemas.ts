import * as z from 'zod';

import {DEFAULT_PAYMENT_METHOD_KEYS} from '@/database/enums';
import {isoDateSchema} from '@/utils/validation';

import {
  colorSchema,
  hasDisplayName,
  iconSchema,
  idSchema,
  requiredTextSchema,
  timestampSchema,
} from './fieldSchemas';

export const accountSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  openingBalance: z.int(),
  icon: iconSchema,
  color: colorSchema,
  createdAt: timestampSchema,
});

export const paymentMethodSchema = z
  .object({
    id: idSchema,
    name: requiredTextSchema.nullable(),
    defaultKey: z.enum(DEFAULT_PAYMENT_METHOD_KEYS).nullable(),
    defaultAccountId: idSchema.nullable(),
    sortOrder: z.int(),
    importBatchId: idSchema.nullable(),
  })
  .refine(hasDisplayName, {path: ['name']});

export const accountMoveSchema = z
  .object({
    id: idSchema,
    accountId: idSchema,
    date: isoDateSchema,
    amount: z.int().refine(amount => amount !== 0),
    entryId: idSchema.nullable(),
    transferId: idSchema.nullable(),
    memo: z.string(),
    createdAt: timestampSchema,
  })
  .refine(({entryId, transferId}) => entryId === null || transferId === null, {
    path: ['transferId'],
  });
