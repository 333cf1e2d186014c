import type {UseQueryResult} from '@tanstack/react-query';

import {useToday} from '@/providers/TodayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {listAccountSummaries} from '../../data/accountRepository';
import type {AccountSummary} from '../../domain/account';

export function useAccountSummaries(): UseQueryResult<AccountSummary[]> {
  const today = useToday();
  return useDatabaseQuery(['accountSummaries', today], database =>
    listAccountSummaries(database, today),
  );
}
