import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import {useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from '@/components/form';
import {SegmentedControl} from '@/components/ui';
import {parseYen} from '@/utils/money';

interface ControlledSignedAmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  placeholder?: string;
  isInitiallyNegative: boolean;
}

/** Text that is not an amount is returned unchanged, for the schema to reject. */
function applySign(text: string, isNegative: boolean): string {
  const amount = parseYen(text);
  if (amount === null) return text;
  return String(isNegative ? -Math.abs(amount) : Math.abs(amount));
}

/**
 * The iOS number pad has no minus key, so the sign is a separate control. The form value is the
 * signed text; validate it with `signedAmountTextSchema`.
 */
export function ControlledSignedAmountField<
  Values extends FieldValues,
  Output,
>({
  control,
  name,
  label,
  hint,
  placeholder,
  isInitiallyNegative,
}: ControlledSignedAmountFieldProps<Values, Output>): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const [text, setText] = useState(String(field.value).replace('-', ''));
  const [isNegative, setIsNegative] = useState(isInitiallyNegative);

  function changeAmount(nextText: string, isNextNegative: boolean): void {
    setText(nextText);
    setIsNegative(isNextNegative);
    field.onChange(applySign(nextText, isNextNegative));
  }

  function changeText(nextText: string): void {
    const hasMinusSign = (parseYen(nextText) ?? 0) < 0;
    changeAmount(nextText, isNegative || hasMinusSign);
  }

  return (
    <TextField
      ref={field.ref}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      icon={JapaneseYen}
      inputMode="numeric"
      placeholder={placeholder}
      defaultValue={text}
      leading={
        <SegmentedControl
          label={t('accounts.sign')}
          options={[
            {value: false, label: t('accounts.plus')},
            {value: true, label: t('accounts.minus')},
          ]}
          value={isNegative}
          onChange={value => changeAmount(text, value)}
        />
      }
      onChangeText={changeText}
    />
  );
}
