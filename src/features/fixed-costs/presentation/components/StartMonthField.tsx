import Calendar from 'lucide-react-native/icons/calendar';
import {useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Field, FieldValue, getControlClasses} from '@/components/form';
import {MonthPickerSheet, Touchable} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';
import {getCalendarMonth} from '@/utils/dates';

import type {FixedRuleControl} from '../hooks/useFixedRuleForm';

interface StartMonthFieldProps {
  control: FixedRuleControl;
  hint: string | undefined;
}

export function StartMonthField({
  control,
  hint,
}: StartMonthFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonth} = useDateFormatter();
  const today = useToday();
  const {field, fieldState} = useController({control, name: 'startMonth'});
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fixedCosts.startMonth');
  const value = formatMonth(field.value);
  const error = fieldState.error?.message;

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={t('common.labelWithValue', {label, value})}
        className={getControlClasses(error)}
        onPress={() => setIsOpen(true)}>
        <FieldValue text={value} placeholder={label} icon={Calendar} />
      </Touchable>
      {isOpen && (
        <MonthPickerSheet
          value={field.value}
          currentMonth={getCalendarMonth(today)}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
