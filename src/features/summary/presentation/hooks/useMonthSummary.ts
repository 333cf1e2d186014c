import type {UseQueryResult} from '@tanstack/react-query';

import type {Purpose} from '@/database/enums';
import {useSetting} from '@/providers/SettingsProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import type {IsoMonth} from '@/utils/dates';

import {getMonthSummary} from '../../data/summaryRepository';
import type {MonthSummary} from '../../domain/monthSummary';

export function useMonthSummary(
  month: IsoMonth,
  purpose: Purpose | undefined,
): UseQueryResult<MonthSummary> {
  const monthStartDay = useSetting('monthStartDay');
  const scope = {month, monthStartDay, purpose};
  return useDatabaseQuery(['summary', scope], database =>
    getMonthSummary(database, scope),
  );
}
