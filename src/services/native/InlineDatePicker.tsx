import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';

import {toIsoDate, toLocalNoon} from '@/utils/dates';

import type {DatePickerViewProps} from '../datePicker';

/** The iOS calendar. */
export function InlineDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  language,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerViewProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      style={{alignSelf: 'center'}}
      mode="date"
      display="inline"
      value={toLocalNoon(value)}
      minimumDate={minimumDate ? toLocalNoon(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalNoon(maximumDate) : undefined}
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toIsoDate(date))}
    />
  );
}
