import type {UseQueryResult} from '@tanstack/react-query';

import {useSetting} from '@/providers/SettingsProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import {useCurrentMonth} from '@/providers/useLedgerMonth';
import type {IsoMonth} from '@/utils/dates';

import {listCategoryBudgets} from '../../data/categoryBudgetRepository';
import type {CategoryBudget} from '../../domain/budget';

export function useCategoryBudgets(
  month: IsoMonth,
): UseQueryResult<CategoryBudget[]> {
  const currentMonth = useCurrentMonth();
  const monthStartDay = useSetting('monthStartDay');
  const options = {month, currentMonth, monthStartDay};
  return useDatabaseQuery(['categoryBudgets', options], database =>
    listCategoryBudgets(database, options),
  );
}
