import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text, type TextColor, type TextVariant} from './Text';

interface LabeledValueProps {
  label: string;
  value: string;
  /** For a value on a `SummaryCard`. */
  isInverse?: boolean;
  variant?: TextVariant;
  color?: TextColor;
  className?: string;
}

/** A caption above a value, which screen readers read as one element. */
export function LabeledValue({
  label,
  value,
  isInverse = false,
  variant = 'bodyStrong',
  color = isInverse ? 'on-inverse' : 'text',
  className,
}: LabeledValueProps): ReactNode {
  return (
    <View accessible className={className}>
      <Text variant="caption" color={isInverse ? 'on-inverse-muted' : 'muted'}>
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {value}
      </Text>
    </View>
  );
}
