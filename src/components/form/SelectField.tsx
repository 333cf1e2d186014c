import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Field, getControlClasses, type FieldProps} from './Field';
import {FieldValue} from './FieldValue';
import {OptionPicker, type OptionPickerProps} from './OptionPicker';

export interface SelectFieldProps<Value>
  extends FieldProps, OptionPickerProps<Value> {
  icon?: LucideIcon;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  icon,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const {t} = useTranslation();
  const {label, isLabelHidden, error} = fieldProps;

  return (
    <Field {...fieldProps}>
      <OptionPicker
        label={label}
        options={options}
        value={value}
        className={getControlClasses(error)}
        onChange={onChange}>
        <FieldValue
          text={options.find(option => option.value === value)?.label}
          placeholder={isLabelHidden ? label : t('common.choose')}
          icon={icon}
          isCompact={isLabelHidden}
        />
      </OptionPicker>
    </Field>
  );
}
