import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text, type TextColor} from './Text';

interface SummaryTileProps {
  label: string;
  value: string;
  color?: TextColor;
}

/** A secondary figure of a `SummaryCard`. In a wrapping row, a long value takes a line of its own. */
export function SummaryTile({
  label,
  value,
  color = 'on-inverse',
}: SummaryTileProps): ReactNode {
  return (
    <View className="min-w-[45%] grow rounded-card bg-on-inverse/10 px-3 py-2">
      <Text variant="caption" color="on-inverse-muted">
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {value}
      </Text>
    </View>
  );
}
