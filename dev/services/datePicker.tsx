import './datePicker.css';

import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {setDay} from 'date-fns/setDay';
import {useState, type ReactNode} from 'react';

import type {DatePicker, DatePickerViewProps} from '@/services/datePicker';
import {
  getCalendarMonth,
  getDateInMonth,
  shiftMonth,
  toIsoDate,
  toLocalNoon,
} from '@/utils/dates';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

export const datePicker: DatePicker = {
  presentation: 'inline',
  View: CalendarView,
};

function CalendarView({
  label,
  value,
  minimumDate,
  maximumDate,
  language,
  onChange,
}: DatePickerViewProps): ReactNode {
  const [month, setMonth] = useState(getCalendarMonth(value));
  const firstDay = toLocalNoon(getDateInMonth(month, 1));
  const days = eachDayOfInterval({start: firstDay, end: endOfMonth(firstDay)});
  const monthFormat = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'long',
  });
  const weekdayFormat = new Intl.DateTimeFormat(language, {weekday: 'short'});

  function renderDay(day: Date): ReactNode {
    const date = toIsoDate(day);
    return (
      <button
        key={date}
        aria-label={date}
        aria-pressed={date === value}
        disabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
        style={{gridColumn: day.getDay() + 1}}
        onClick={() => onChange(date)}>
        {day.getDate()}
      </button>
    );
  }

  return (
    <div
      className="date-picker"
      role="group"
      aria-label={label}
      data-testid="date-picker">
      <time dateTime={month}>{monthFormat.format(firstDay)}</time>
      <button
        aria-label="Earlier month"
        onClick={() => setMonth(shiftMonth(month, -1))}>
        ←
      </button>
      <button
        aria-label="Later month"
        onClick={() => setMonth(shiftMonth(month, 1))}>
        →
      </button>
      {WEEKDAY_INDEXES.map(index => (
        <small key={index}>
          {weekdayFormat.format(setDay(firstDay, index))}
        </small>
      ))}
      {days.map(renderDay)}
    </div>
  );
}
