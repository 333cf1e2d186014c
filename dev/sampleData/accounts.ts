import {createAccount} from '@/features/accounts/data/accountRepository';
import {setDefaultAccount} from '@/features/accounts/data/paymentMethodRepository';
import type {Account} from '@/features/accounts/domain/account';

import type {SampleContext} from './sampleContext';

export type SamplePaymentMethodId = 'bankTransfer' | 'cash' | 'eMoney' | 'card';

/** The default account of each payment method. */
export type SampleAccounts = Record<SamplePaymentMethodId, Account>;

export async function addSampleAccounts({
  transaction,
  localize,
}: SampleContext): Promise<SampleAccounts> {
  const accounts = {
    bankTransfer: await createAccount(transaction, {
      name: localize('Everyday bank', '生活費の口座'),
      openingBalance: 420_000,
      icon: 'bank',
      color: 'indigo',
    }),
    cash: await createAccount(transaction, {
      name: localize('Wallet', '財布'),
      openingBalance: 24_000,
      icon: 'purse',
      color: 'pink',
    }),
    eMoney: await createAccount(transaction, {
      name: localize('Transit card', '交通系IC'),
      openingBalance: 5_200,
      icon: 'train',
      color: 'teal',
    }),
    card: await createAccount(transaction, {
      name: localize('Credit card', 'クレジットカード'),
      openingBalance: -78_400,
      icon: 'creditCard',
      color: 'yellow',
    }),
  };
  for (const [paymentMethodId, account] of Object.entries(accounts)) {
    await setDefaultAccount(transaction, [paymentMethodId], account.id);
  }
  return accounts;
}
