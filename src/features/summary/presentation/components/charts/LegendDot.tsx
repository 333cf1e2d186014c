import type {ReactNode} from 'react';
import {View} from 'react-native';

interface LegendDotProps {
  color: string;
}

export function LegendDot({color}: LegendDotProps): ReactNode {
  return (
    <View
      className="h-2.5 w-2.5 rounded-full"
      style={{backgroundColor: color}}
    />
  );
}
