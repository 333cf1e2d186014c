import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import type {ViewProps, ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

/** FlashList gives a cell only its index, so the cell reads its item's key from here. */
export const ListItemsContext = createContext<readonly {key: string}[]>([]);

interface CellPosition {
  itemKey: string | undefined;
  index: number;
  top: number;
}

/** The `top` from before the item's index last changed. Null until it changes. */
function useStartTop(position: CellPosition): number | null {
  const [previous, setPrevious] = useState(position);
  const [startTop, setStartTop] = useState<number | null>(null);
  const isRecycled = position.itemKey !== previous.itemKey;
  const hasMoved = position.index !== previous.index;

  if (isRecycled) setStartTop(null);
  else if (hasMoved) setStartTop(previous.top);
  if (isRecycled || hasMoved || position.top !== previous.top) {
    setPrevious(position);
  }
  return startTop;
}

interface SlidingCellProps extends ViewProps {
  index: number;
  style: ViewStyle & {top: number};
}

/**
 * A FlashList cell that slides when an item above it is inserted or deleted. A layout transition
 * would also slide recycled cells across the screen during a scroll.
 */
export function SlidingCell({
  index,
  style,
  ...props
}: SlidingCellProps): ReactNode {
  const {top} = style;
  const itemKey = useContext(ListItemsContext)[index]?.key;
  const startTop = useStartTop({itemKey, index, top});
  const startOffset = useSharedValue(0);
  const progress = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * startOffset.get()}],
  }));

  // FlashList corrects `top` after it measures the cell, which must not restart the slide.
  useLayoutEffect(() => {
    startOffset.set(startTop === null ? 0 : startTop - top);
  }, [startOffset, startTop, top]);

  useLayoutEffect(() => {
    if (startTop === null) return;
    progress.set(0);
    progress.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [progress, startTop]);

  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
