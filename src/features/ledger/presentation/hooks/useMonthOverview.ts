import type {UseQueryResult} from '@tanstack/react-query';

import {listBudgetProgress} from '@/features/budgets/data/budgetRepository';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import {useMonthRange} from '@/providers/useLedgerMonth';
import type {IsoMonth} from '@/utils/dates';

import {getEntryTotals} from '../../data/entryTotalsRepository';
import {
  getBudgetOverview,
  type BudgetOverview,
} from '../../domain/budgetOverview';
import type {EntryTotals} from '../../domain/entryTotals';

interface MonthOverview {
  totals: EntryTotals;
  budgetOverview: BudgetOverview | null;
}

export function useMonthOverview(
  month: IsoMonth,
): UseQueryResult<MonthOverview> {
  const range = useMonthRange(month);
  const today = useToday();

  return useDatabaseQuery(
    ['monthOverview', month, range, today],
    async database => {
      const totals = await getEntryTotals(database, range);
      const progress = await listBudgetProgress(database, month, range);
      return {
        totals,
        budgetOverview: getBudgetOverview(progress, range, today),
      };
    },
  );
}
