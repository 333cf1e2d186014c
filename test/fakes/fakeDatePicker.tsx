import type {ReactNode} from 'react';
import {TextInput} from 'react-native';

import type {DatePicker, DatePickerViewProps} from '@/services/datePicker';

/** Changing the input's text chooses that date; blurring the input cancels the dialog. */
export function createFakeDatePicker(): DatePicker {
  return {presentation: 'dialog', View: FakeDatePickerView};
}

function FakeDatePickerView({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onCancel,
}: DatePickerViewProps): ReactNode {
  function chooseDate(date: string): void {
    if (minimumDate && date < minimumDate) {
      throw new RangeError(
        `date must be ${minimumDate} or later, received ${date}`,
      );
    }
    if (maximumDate && date > maximumDate) {
      throw new RangeError(
        `date must be ${maximumDate} or earlier, received ${date}`,
      );
    }
    onChange(date);
  }

  return (
    <TextInput
      aria-label="Date picker"
      value={value}
      onChangeText={chooseDate}
      onBlur={onCancel}
    />
  );
}
