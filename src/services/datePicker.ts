import type {ComponentType} from 'react';

import type {ColorScheme} from '@/theme/tokens';
import type {IsoDate} from '@/utils/dates';

export interface DatePickerViewProps {
  label: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  language: string;
  colorScheme: ColorScheme;
  accentColor: string;
  onChange(date: IsoDate): void;
  /** Called only by a `dialog` picker. */
  onCancel(): void;
}

export interface DatePicker {
  /** An `inline` view draws a calendar. A `dialog` view shows a system dialog while mounted. */
  presentation: 'inline' | 'dialog';
  View: ComponentType<DatePickerViewProps>;
}
