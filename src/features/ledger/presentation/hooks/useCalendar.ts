import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';

import {useToday} from '@/providers/TodayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import {useMonthRange} from '@/providers/useLedgerMonth';
import type {DateRange, IsoDate, IsoMonth} from '@/utils/dates';

import {listDayTotals} from '../../data/entryTotalsRepository';
import {getDefaultDate} from '../../domain/calendar';
import type {DayTotals} from '../../domain/entryTotals';

interface CalendarState {
  month: IsoMonth;
  range: DateRange;
  selectedDate: IsoDate;
  dayTotalsQuery: UseQueryResult<DayTotals[]>;
  selectMonth(month: IsoMonth): void;
  selectDate(date: IsoDate): void;
}

export function useCalendar(initialMonth: IsoMonth): CalendarState {
  const today = useToday();
  const [selection, setSelection] = useState<{month: IsoMonth; date?: IsoDate}>(
    {month: initialMonth},
  );
  const range = useMonthRange(selection.month);
  const dayTotalsQuery = useDatabaseQuery(['dayTotals', range], database =>
    listDayTotals(database, range),
  );

  return {
    month: selection.month,
    range,
    selectedDate: selection.date ?? getDefaultDate(range, today),
    dayTotalsQuery,
    selectMonth: month => setSelection({month}),
    selectDate: date => setSelection({month: selection.month, date}),
  };
}
