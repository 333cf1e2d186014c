import {
  addDaysToDate,
  getCalendarMonth,
  getDateInMonth,
  shiftMonth,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from './dates';

/** A ledger month runs from `monthStartDay` and is named after its first day. */
export function getMonthRange(
  month: IsoMonth,
  monthStartDay: number,
): DateRange {
  const nextStart = getDateInMonth(shiftMonth(month, 1), monthStartDay);
  return {
    start: getDateInMonth(month, monthStartDay),
    end: addDaysToDate(nextStart, -1),
  };
}

/** The ledger month whose range contains `date`. */
export function getLedgerMonth(date: IsoDate, monthStartDay: number): IsoMonth {
  const month = getCalendarMonth(date);
  return date < getDateInMonth(month, monthStartDay)
    ? shiftMonth(month, -1)
    : month;
}
