import type {ReactNode} from 'react';
import {Switch as NativeSwitch} from 'react-native';

import {ListRow} from '@/components/ui';
import {useTheme} from '@/providers/ThemeProvider';

interface SwitchProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function Switch({
  label,
  value,
  disabled,
  onChange,
}: SwitchProps): ReactNode {
  const {colors} = useTheme();
  return (
    <NativeSwitch
      // Switch does not translate aria-label for the native view.
      accessibilityLabel={label}
      value={value}
      disabled={disabled}
      hitSlop={10}
      thumbColor={colors['on-inverse']}
      trackColor={{false: colors.outline, true: colors.primary}}
      ios_backgroundColor={colors.outline}
      onValueChange={onChange}
    />
  );
}

interface SwitchRowProps extends SwitchProps {
  description?: string;
  leading?: ReactNode;
}

/** A row of a `Card` with a switch. */
export function SwitchRow({
  description,
  leading,
  ...switchProps
}: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={switchProps.label}
      subtitle={description}
      leading={leading}
      trailing={<Switch {...switchProps} />}
    />
  );
}
