import * as z from 'zod';

import {ENTRY_KINDS, PURPOSES} from '@/database/enums';
import {getCategoryKind} from '@/features/ledger/domain/entry';
import {amountSchema, isoDateSchema} from '@/utils/validation';

import {
  idSchema,
  monthSchema,
  requiredTextSchema,
  timestampSchema,
} from './fieldSchemas';

const classifiedRecordSchema = z
  .object({
    id: idSchema,
    kind: z.enum(ENTRY_KINDS),
    categoryId: idSchema,
    paymentMethodId: idSchema,
    accountId: idSchema.nullable(),
    purpose: z.enum(PURPOSES).nullable(),
  })
  .refine(
    ({kind, purpose}) =>
      (purpose !== null) === (getCategoryKind(kind) === 'expense'),
    {path: ['purpose']},
  );

export const presetSchema = classifiedRecordSchema.safeExtend({
  name: requiredTextSchema,
  amount: amountSchema.nullable(),
  note: z.string(),
  createdAt: timestampSchema,
});

export const fixedRuleSchema = classifiedRecordSchema.safeExtend({
  kind: z.enum(ENTRY_KINDS).exclude(['refund']),
  name: requiredTextSchema,
  amount: amountSchema,
  dayOfMonth: z.int().min(1).max(31),
  intervalMonths: z.literal([1, 2, 3, 6, 12]),
  startMonth: monthSchema,
  lastPostedMonth: monthSchema.nullable(),
  active: z.boolean(),
});

export const receiptSchema = z.object({
  id: idSchema,
  imageFileName: z.string().nullable(),
  storeName: z.string().nullable(),
  date: isoDateSchema.nullable(),
  total: z.int().positive().nullable(),
  lines: z.array(
    z.object({
      text: z.string(),
      amount: z.int().nullable(),
      isFood: z.boolean(),
    }),
  ),
  rawText: z.string(),
});

export const entrySchema = classifiedRecordSchema
  .safeExtend({
    date: isoDateSchema,
    amount: amountSchema,
    note: z.string(),
    receiptId: idSchema.nullable(),
    fixedRuleId: idSchema.nullable(),
    fixedMonth: monthSchema.nullable(),
    importBatchId: idSchema.nullable(),
    importFingerprint: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .refine(
    ({fixedRuleId, fixedMonth}) => fixedRuleId === null || fixedMonth !== null,
    {path: ['fixedMonth']},
  );
