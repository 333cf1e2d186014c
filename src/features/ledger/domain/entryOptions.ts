import type {Account} from '@/features/accounts/domain/account';
import type {PaymentMethod} from '@/features/accounts/domain/paymentMethod';
import type {Category} from '@/features/categories/domain/category';

import type {EntryInput} from './entry';

/** The records that an entry can refer to. */
export interface EntryOptions {
  categories: Category[];
  paymentMethods: PaymentMethod[];
  accounts: Account[];
}

export type Payment = Pick<EntryInput, 'paymentMethodId' | 'accountId'>;

/** The payment method with its default account. An unknown id selects the first method. */
export function selectPayment(
  {paymentMethods}: EntryOptions,
  paymentMethodId: string | null,
): Payment {
  const method =
    paymentMethods.find(({id}) => id === paymentMethodId) ?? paymentMethods[0];
  if (!method) throw new RangeError('paymentMethods must not be empty');
  return {paymentMethodId: method.id, accountId: method.defaultAccountId};
}
