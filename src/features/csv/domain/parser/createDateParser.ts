import type {IsoDate} from '../../../../utils/dates';
import {EARLIEST_DATE} from '../../../../utils/validation';
import type {SkipCause} from '../ledgerCsv';
import {memoizeByText} from '../memoize';
import {DATE_ORDERS, listDateReadings} from './listDateReadings';

export type DateParser = (value: string) => IsoDate | SkipCause;

/**
 * `01/02/2024` is read only when another date in `columnValues`, such as `31/01/2024`, rules out
 * every field order but one.
 */
export function createDateParser(columnValues: Iterable<string>): DateParser {
  const columnReadings = [...columnValues]
    .map(listDateReadings)
    .filter(readings => DATE_ORDERS.some(order => readings[order]));
  const consistentOrders = DATE_ORDERS.filter(order =>
    columnReadings.every(readings => readings[order]),
  );
  // A column that mixes field orders rules out none.
  const possibleOrders =
    consistentOrders.length > 0 ? consistentOrders : DATE_ORDERS;

  return memoizeByText<IsoDate | SkipCause>(value => {
    const readings = listDateReadings(value);
    const [date, alternativeDate] = new Set(
      possibleOrders.flatMap(order => readings[order] ?? []),
    );
    if (alternativeDate) return {reason: 'ambiguousDate', value};
    return date && date >= EARLIEST_DATE
      ? date
      : {reason: 'invalidDate', value};
  });
}
