import {Checkbox as ExpoCheckbox} from 'expo-checkbox';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Touchable} from '@/components/ui';
import {useTheme} from '@/providers/ThemeProvider';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** A 24-point checkbox inside a 44-point touch target. */
export function Checkbox({label, value, onChange}: CheckboxProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      className="h-11 w-11 items-center justify-center"
      onPress={() => onChange(!value)}>
      <View aria-hidden className="pointer-events-none">
        <ExpoCheckbox
          value={value}
          color={value ? colors['checked-accent'] : colors.outline}
          style={{width: 24, height: 24, borderRadius: 7, overflow: 'hidden'}}
        />
      </View>
    </Touchable>
  );
}
