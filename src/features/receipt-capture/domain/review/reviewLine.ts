import * as z from 'zod';

import {quantityTextSchema} from '@/features/fridge/domain/quantity';
import type {IsoDate} from '@/utils/dates';
import {
  isoDateSchema,
  nameSchema,
  optionalAmountTextSchema,
  signedAmountTextSchema,
} from '@/utils/validation';

import type {ParsedReceiptLine} from '../parseReceipt';

export interface ReviewLine {
  id: string;
  name: string;
  /** As printed for the whole quantity, before `discount`. */
  amount: number | null;
  discount: number;
  quantity: number;
  /** The price paid per printed yen, such as 1.08 with added tax. Null for a typed line. */
  paidRatio: number | null;
  hasReducedTaxMark: boolean;
  /** The user's choice. While null, the value follows the name. */
  isFoodOverride: boolean | null;
  /** The user's choice. While null, the value follows the name and the purchase date. */
  bestBeforeOverride: IsoDate | null;
}

export function createEmptyLine(id: string): ReviewLine {
  return {
    id,
    name: '',
    amount: null,
    discount: 0,
    quantity: 1,
    paidRatio: null,
    hasReducedTaxMark: false,
    isFoodOverride: null,
    bestBeforeOverride: null,
  };
}

export function toReviewLine(
  line: ParsedReceiptLine,
  index: number,
): ReviewLine {
  const {text, amount, discount, quantity, paidAmount, hasReducedTaxMark} =
    line;
  return {
    ...createEmptyLine(String(index)),
    name: text,
    amount,
    discount,
    quantity,
    paidRatio: amount > discount ? paidAmount / (amount - discount) : null,
    hasReducedTaxMark,
  };
}

/** Accepts `-80` too, which is how receipts print a discount. */
const discountTextSchema = z
  .string()
  .transform(text => text.trim() || '0')
  .pipe(signedAmountTextSchema)
  .transform(amount => Math.abs(amount));

export const lineFormSchema = z
  .object({
    name: nameSchema,
    amount: optionalAmountTextSchema,
    discount: discountTextSchema,
    quantity: quantityTextSchema,
    isFoodOverride: z.boolean().nullable(),
    bestBeforeOverride: isoDateSchema.nullable(),
  })
  .refine(({amount, discount}) => discount <= (amount ?? 0), {
    path: ['discount'],
    error: 'receiptLines.discountTooLarge',
  });

export function toLineFormValues(
  line: ReviewLine,
): z.input<typeof lineFormSchema> {
  return {
    name: line.name,
    amount: String(line.amount ?? ''),
    discount: String(line.discount || ''),
    quantity: String(line.quantity),
    isFoodOverride: line.isFoodOverride,
    bestBeforeOverride: line.bestBeforeOverride,
  };
}
