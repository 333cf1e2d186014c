import type {TFunction} from 'i18next';
import * as z from 'zod';

import {getPaymentMethodName} from '@/i18n/recordNames';
import {createUniqueNameSchema} from '@/utils/uniqueName';

import type {PaymentMethod, PaymentMethodInput} from './paymentMethod';

interface PaymentMethodDraft extends PaymentMethodInput {
  name: string;
}

/** `method` is null for a new payment method. */
export function buildPaymentMethodDraft(
  method: PaymentMethod | null,
  t: TFunction,
): PaymentMethodDraft {
  return {
    name: method ? getPaymentMethodName(method, t) : '',
    defaultAccountId: method?.defaultAccountId ?? null,
  };
}

/** A default method's own translated name becomes null, so that it keeps following the language. */
export function createPaymentMethodSchema(
  method: PaymentMethod | null,
  paymentMethods: readonly PaymentMethod[],
  t: TFunction,
): z.ZodType<PaymentMethodInput, PaymentMethodDraft> {
  const defaultName =
    method?.defaultKey && getPaymentMethodName({...method, name: null}, t);
  return z.object({
    name: createUniqueNameSchema(
      paymentMethods.map(other => getPaymentMethodName(other, t)),
      buildPaymentMethodDraft(method, t).name,
    ).transform(name => (name === defaultName ? null : name)),
    defaultAccountId: z.string().nullable(),
  });
}
