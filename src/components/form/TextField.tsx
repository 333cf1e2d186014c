import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {LucideIcon} from 'lucide-react-native';
import {
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {Icon, IsInSheetContext} from '@/components/ui';
import {useTheme} from '@/providers/ThemeProvider';
import {FONT_FAMILIES, getMaxFontScale} from '@/theme/tokens';

import {Field, getControlClasses, type FieldProps} from './Field';

type InputProps = TextInputProps & {ref?: Ref<TextInput>};

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'value' | 'maxLength' | 'style'> {
  icon?: LucideIcon;
  trailing?: ReactNode;
}

const SheetTextInput = BottomSheetTextInput as ComponentType<InputProps>;

// BottomSheetTextInput ignores className.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    width: 0,
    minHeight: 44,
    maxHeight: 132,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
});

/**
 * Uncontrolled, because `value` and `maxLength` interrupt Japanese composition on iOS.
 * `defaultValue` is read once; change the `key` to replace the text.
 */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon,
  trailing,
  defaultValue,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors} = useTheme();
  const [initialText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}>
      <View className={getControlClasses(error, isFocused)}>
        {icon && <Icon icon={icon} color="muted" size={16} />}
        <Input
          aria-label={label}
          defaultValue={initialText}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          style={[styles.input, {color: colors.text}]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
