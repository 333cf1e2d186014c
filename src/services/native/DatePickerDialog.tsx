import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';

import {toIsoDate, toLocalNoon} from '@/utils/dates';

import type {DatePickerViewProps} from '../datePicker';

/** Android's date dialog, open while mounted. Its colours come from the activity's theme. */
export function DatePickerDialog({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onCancel,
}: DatePickerViewProps): null {
  // Read once: a new `value` after the user confirms must not open the dialog again.
  const [initialDates] = useState(() => ({
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  }));
  const reportChange = useEffectEvent(onChange);
  const reportCancel = useEffectEvent(onCancel);

  useEffect(() => {
    let isOpen = true;

    function handleClose(date: Date | null): void {
      if (!isOpen) return;
      isOpen = false;
      if (date === null) reportCancel();
      else reportChange(toIsoDate(date));
    }

    DateTimePickerAndroid.open({
      ...initialDates,
      mode: 'date',
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });

    return (): void => {
      if (!isOpen) return;
      isOpen = false;
      // Rejects when the activity is destroyed, which has closed the dialog already.
      DateTimePickerAndroid.dismiss('date').catch(() => undefined);
    };
  }, [initialDates]);

  return null;
}
