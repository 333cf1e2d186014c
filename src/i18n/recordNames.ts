import type {TFunction} from 'i18next';

import type {CategoryRow, PaymentMethodRow} from '@/database/tables';

/** A default category follows the language until it is renamed. */
export function getCategoryName(
  {name, defaultKey}: Pick<CategoryRow, 'name' | 'defaultKey'>,
  t: TFunction,
): string {
  return name ?? t(`defaultCategories.${defaultKey ?? 'other'}`);
}

/** A default payment method follows the language until it is renamed. */
export function getPaymentMethodName(
  {name, defaultKey}: Pick<PaymentMethodRow, 'name' | 'defaultKey'>,
  t: TFunction,
): string {
  return name ?? t(`defaultPaymentMethods.${defaultKey ?? 'unspecified'}`);
}
