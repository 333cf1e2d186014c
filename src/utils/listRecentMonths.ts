import {shiftMonth, type IsoMonth} from './dates';

/** `monthCount` consecutive months that end with `lastMonth`, oldest first. */
export function listRecentMonths(
  lastMonth: IsoMonth,
  monthCount: number,
): IsoMonth[] {
  return Array.from({length: monthCount}, (_, index) =>
    shiftMonth(lastMonth, index + 1 - monthCount),
  );
}
