import type {TFunction} from 'i18next';

import type {PaymentMethodRow} from '@/database/tables';

export type PaymentMethod = PaymentMethodRow;

/** A default payment method follows the language until it is renamed. */
export function getPaymentMethodName(
  {name, defaultKey}: Pick<PaymentMethod, 'name' | 'defaultKey'>,
  t: TFunction,
): string {
  return name ?? t(`defaultPaymentMethods.${defaultKey ?? 'unspecified'}`);
}
