import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {isExists} from 'date-fns/isExists';

/** A local calendar date, `YYYY-MM-DD`. */
export type IsoDate = string;

/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

function joinDateParts(year: number, month: number, day: number): IsoDate {
  return [
    String(year).padStart(4, '0'),
    String(month).padStart(2, '0'),
    String(day).padStart(2, '0'),
  ].join('-');
}

/** `month` is 1 to 12. Returns null when the date does not exist. */
export function buildIsoDate(
  year: number,
  month: number,
  day: number,
): IsoDate | null {
  return isExists(year, month - 1, day)
    ? joinDateParts(year, month, day)
    : null;
}

/** Reads the local fields; `toISOString` gives the previous day before 09:00 in Japan. */
export function toIsoDate(date: Date): IsoDate {
  return joinDateParts(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Local noon, which no daylight saving transition moves to another day. */
export function toLocalNoon(date: IsoDate): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    12,
  );
}

export function getCalendarMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** `dayOfMonth` is clamped to the last day of `month`. */
export function getDateInMonth(month: IsoMonth, dayOfMonth: number): IsoDate {
  const lastDay = getDaysInMonth(toLocalNoon(`${month}-01`));
  return `${month}-${String(Math.min(dayOfMonth, lastDay)).padStart(2, '0')}`;
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(toLocalNoon(date), dayCount));
}

export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalNoon(date), monthCount));
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getCalendarMonth(addMonthsToDate(`${month}-01`, monthCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(toLocalNoon(end), toLocalNoon(start));
}

/** Negative when `end` is before `start`. */
export function countMonthsBetween(start: IsoMonth, end: IsoMonth): number {
  return differenceInCalendarMonths(
    toLocalNoon(`${end}-01`),
    toLocalNoon(`${start}-01`),
  );
}
