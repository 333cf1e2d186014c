import Calendar from 'lucide-react-native/icons/calendar';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Touchable} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';
import type {IsoDate} from '@/utils/dates';

import {DatePickerOverlay} from './DatePickerOverlay';
import {Field, getControlClasses, type FieldProps} from './Field';
import {FieldValue} from './FieldValue';

export interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onChange(date: IsoDate): void;
}

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {formatRelativeDate} = useDateFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const {label, isLabelHidden, error} = fieldProps;
  const text = value === null ? undefined : formatRelativeDate(value);
  const placeholder = t('common.choose');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={t('common.labelWithValue', {
          label,
          value: text ?? placeholder,
        })}
        className={getControlClasses(error)}
        onPress={() => setIsOpen(true)}>
        <FieldValue
          text={text}
          placeholder={placeholder}
          icon={Calendar}
          isCompact={isLabelHidden}
        />
      </Touchable>
      {isOpen && (
        <DatePickerOverlay
          label={label}
          value={value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
