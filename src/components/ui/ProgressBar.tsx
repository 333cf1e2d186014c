import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {useTheme} from '@/providers/ThemeProvider';
import {MOTION_DURATION_MS, type ColorToken} from '@/theme/tokens';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  ratio: number;
  color?: ColorToken;
  /** Set it on a `SummaryCard`. */
  isInverse?: boolean;
}

export function ProgressBar({
  label,
  ratio,
  color = 'primary',
  isInverse = false,
}: ProgressBarProps): ReactNode {
  const {colors} = useTheme();
  const percentage = Math.min(Math.max(ratio, 0), 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, {
      duration: MOTION_DURATION_MS,
    }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      className={`h-2 overflow-hidden rounded-full ${isInverse ? 'bg-on-inverse/15' : 'bg-neutral-fill'}`}>
      <Animated.View
        style={[
          {height: '100%', borderRadius: 4, backgroundColor: colors[color]},
          widthStyle,
        ]}
      />
    </View>
  );
}
