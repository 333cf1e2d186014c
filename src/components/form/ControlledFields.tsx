import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import {DateField, type DateFieldProps} from './DateField';
import {SelectField, type SelectFieldProps} from './SelectField';
import {TextField, type TextFieldProps} from './TextField';

/** Binds a field's value and error to react-hook-form. */
interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type ControlledTextFieldProps<
  Values extends FieldValues,
  Output,
> = ControlProps<Values, Output> & TextFieldProps;

export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: ControlledTextFieldProps<Values, Output>): ReactNode {
  const {
    field: {value, onChange, ref},
    fieldState,
  } = useController({control, name});
  const [input, setInput] = useState<{text: string; key: number}>({
    text: value,
    key: 0,
  });

  // The input is uncontrolled, so a value from `setValue` or `reset` needs a remount.
  if (value !== input.text) setInput({text: value, key: input.key + 1});

  function changeText(text: string): void {
    setInput({text, key: input.key});
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      key={input.key}
      ref={ref}
      defaultValue={value}
      error={fieldState.error?.message}
      onChangeText={changeText}
      {...props}
    />
  );
}

/** The form value is the typed text; validate it with `amountTextSchema`. */
export function ControlledAmountField<Values extends FieldValues, Output>(
  props: ControlledTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <ControlledTextField icon={JapaneseYen} inputMode="numeric" {...props} />
  );
}

export function ControlledSelectField<
  Values extends FieldValues,
  Output,
  Value,
>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> &
  Omit<SelectFieldProps<Value>, 'value' | 'onChange'>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}

export function ControlledDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlProps<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange'>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <DateField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}
