import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

interface EntranceProps extends PropsWithChildren {
  /** The vertical distance from which the content slides in. */
  offsetY?: number;
  style?: ViewStyle;
}

/** Fades its children in on mount. Reanimated skips the animation under reduced motion. */
export function Entrance({
  offsetY = 0,
  style,
  children,
}: EntranceProps): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * offsetY}],
  }));

  useEffect(() => {
    progress.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [progress]);

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
