import {useMemo} from 'react';

import type {DateRange, IsoMonth} from '@/utils/dates';
import {getLedgerMonth, getMonthRange} from '@/utils/monthRange';

import {useSetting} from './SettingsProvider';
import {useToday} from './TodayProvider';

/** The month that contains today under the `monthStartDay` setting. */
export function useCurrentMonth(): IsoMonth {
  return getLedgerMonth(useToday(), useSetting('monthStartDay'));
}

export function useMonthRange(month: IsoMonth): DateRange {
  const monthStartDay = useSetting('monthStartDay');
  return useMemo(
    () => getMonthRange(month, monthStartDay),
    [month, monthStartDay],
  );
}
