import {abbreviateNumber} from '@/utils/abbreviateNumber';
import {
  addDaysToDate,
  countDaysBetween,
  toLocalNoon,
  type DateRange,
  type IsoDate,
} from '@/utils/dates';
import {formatInteger} from '@/utils/money';

const DAYS_PER_WEEK = 7;

/** `+99,999` is the longest text that fits in a day cell. */
const MAX_EXACT_AMOUNT = 99_999;
const SIGNIFICANT_DIGIT_COUNT = 3;

/** The Sunday-to-Saturday weeks that cover `range`, including the dates just outside it. */
export function listCalendarWeeks(range: DateRange): IsoDate[][] {
  const firstSunday = addDaysToDate(
    range.start,
    -toLocalNoon(range.start).getDay(),
  );
  const dayCount = countDaysBetween(firstSunday, range.end) + 1;
  return Array.from(
    {length: Math.ceil(dayCount / DAYS_PER_WEEK)},
    (_week, weekIndex) =>
      Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) =>
        addDaysToDate(firstSunday, weekIndex * DAYS_PER_WEEK + dayIndex),
      ),
  );
}

/** `today` when `range` contains it, otherwise the first day of `range`. */
export function getDefaultDate(range: DateRange, today: IsoDate): IsoDate {
  return range.start <= today && today <= range.end ? today : range.start;
}

/** The day of the month, or `2/1` where `range` crosses into another calendar month. */
export function formatDayNumber(date: IsoDate, range: DateRange): string {
  const localDate = toLocalNoon(date);
  const day = localDate.getDate();
  return day === 1 && date !== range.start
    ? `${localDate.getMonth() + 1}/1`
    : String(day);
}

/** `348200` becomes `348k`, or `34.8万` in Japanese. */
export function formatCompactAmount(amount: number, language: string): string {
  if (amount < 0) return `−${formatCompactAmount(-amount, language)}`;
  if (amount <= MAX_EXACT_AMOUNT) return formatInteger(amount);
  const rounded = Number(amount.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return abbreviateNumber(rounded, language);
}
