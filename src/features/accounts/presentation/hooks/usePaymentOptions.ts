import type {UseQueryResult} from '@tanstack/react-query';

import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {listAccounts} from '../../data/accountRepository';
import {listPaymentMethods} from '../../data/paymentMethodRepository';
import type {PaymentOptions} from '../../domain/accountDraft';

export function usePaymentOptions(): UseQueryResult<PaymentOptions> {
  return useDatabaseQuery(['paymentOptions'], async database => ({
    accounts: await listAccounts(database),
    paymentMethods: await listPaymentMethods(database),
  }));
}
