import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {LucideIcon} from 'lucide-react-native';
import {
  useContext,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';

import {Icon, IsInSheetContext} from '@/components/ui';
import {useTheme} from '@/providers/ThemeProvider';
import {FONT_FAMILIES, getMaxFontScale} from '@/theme/tokens';

import {Field, getControlClasses, type FieldProps} from './Field';

type InputProps = TextInputProps & {ref?: Ref<TextInput>};

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'value' | 'maxLength' | 'style'> {
  icon?: LucideIcon;
  /** Drawn before the input's border. */
  leading?: ReactNode;
  /** Drawn inside the input's border. */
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

/** A native input reverts to `defaultValue` when its text color changes, so a new theme reads it again. */
function useInitialText(defaultValue: string | undefined): string | undefined {
  const {colorScheme} = useTheme();
  const [initial, setInitial] = useState({text: defaultValue, colorScheme});
  if (initial.colorScheme !== colorScheme) {
    setInitial({text: defaultValue, colorScheme});
  }
  return initial.text;
}

/**
 * Uncontrolled, because `value` and `maxLength` interrupt Japanese composition on iOS.
 * Pass the current text as `defaultValue`, and change the `key` to replace the text.
 */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon,
  leading,
  trailing,
  defaultValue,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const initialText = useInitialText(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}>
      <View className="flex-row gap-2">
        {leading}
        <View className={`flex-1 ${getControlClasses(error, isFocused)}`}>
          {icon && <Icon icon={icon} color="muted" size={16} />}
          <Input
            aria-label={label}
            defaultValue={initialText}
            maxFontSizeMultiplier={getMaxFontScale('body')}
            // Adds a button above the iOS number pads, which have no return key.
            inputAccessoryViewButtonLabel={t('common.done')}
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
      </View>
    </Field>
  );
}
