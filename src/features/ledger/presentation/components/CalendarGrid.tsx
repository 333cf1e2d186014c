import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Text, type TextColor} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import type {DateRange, IsoDate} from '@/utils/dates';

import {formatDayNumber, listCalendarWeeks} from '../../domain/calendar';
import type {DayTotals} from '../../domain/entryTotals';
import {CalendarDay} from './CalendarDay';

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

/** Japanese calendars print Sundays in red and Saturdays in blue. */
function getWeekdayColor(weekdayIndex: number): TextColor {
  if (weekdayIndex === SUNDAY_INDEX) return 'red';
  return weekdayIndex === SATURDAY_INDEX ? 'business' : 'muted';
}

interface CalendarGridProps {
  range: DateRange;
  dayTotals: DayTotals[];
  selectedDate: IsoDate;
  onSelectDate(date: IsoDate): void;
}

export function CalendarGrid({
  range,
  dayTotals,
  selectedDate,
  onSelectDate,
}: CalendarGridProps): ReactNode {
  const {t} = useTranslation();
  const {formatWeekday} = useDateFormatter();
  const weeks = listCalendarWeeks(range);
  const totalsByDate = new Map(dayTotals.map(totals => [totals.date, totals]));

  function renderDay(date: IsoDate, weekdayIndex: number): ReactNode {
    if (date < range.start || date > range.end) {
      return <View key={date} className="flex-1" />;
    }
    return (
      <CalendarDay
        key={date}
        {...(totalsByDate.get(date) ?? {date, spending: 0, income: 0})}
        dayNumber={formatDayNumber(date, range)}
        dayNumberColor={getWeekdayColor(weekdayIndex)}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <Card role="radiogroup" aria-label={t('common.date')}>
      <View aria-hidden className="flex-row px-0.5 py-1.5">
        {weeks[0]?.map((date, weekdayIndex) => (
          <Text
            key={date}
            variant="captionStrong"
            color={getWeekdayColor(weekdayIndex)}
            className="flex-1 text-center">
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} className="flex-row border-t border-border p-0.5">
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}
