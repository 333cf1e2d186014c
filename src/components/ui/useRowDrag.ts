import {useRef, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

export const ROW_HEIGHT = 56;

export interface RowDragOptions {
  index: number;
  rowCount: number;
  /** Called when the dragged row reaches another index. */
  onDrag(index: number): void;
  onDrop(index: number): unknown;
}

interface RowDrag {
  gesture: PanGesture;
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  isDragging: boolean;
}

/** Positions a row under the finger while it is dragged, and at its index otherwise. */
export function useRowDrag({
  index,
  rowCount,
  onDrag,
  onDrop,
}: RowDragOptions): RowDrag {
  const [isDragging, setIsDragging] = useState(false);
  const startIndexRef = useRef(index);
  const dragOffset = useSharedValue<number | null>(null);

  function getFractionalIndex(translationY: number): number {
    return clamp(
      startIndexRef.current + translationY / ROW_HEIGHT,
      0,
      rowCount - 1,
    );
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    // Activates before the surrounding ScrollView takes the touch.
    .minDistance(0)
    .onStart(() => {
      startIndexRef.current = index;
      setIsDragging(true);
    })
    .onUpdate(({translationY}) => {
      const fractionalIndex = getFractionalIndex(translationY);
      dragOffset.set(fractionalIndex * ROW_HEIGHT);
      const nearestIndex = Math.round(fractionalIndex);
      if (nearestIndex !== index) onDrag(nearestIndex);
    })
    .onEnd(({translationY}) => {
      dragOffset.set(null);
      setIsDragging(false);
      onDrop(Math.round(getFractionalIndex(translationY)));
    });

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const translateY =
      dragOffset.get() ??
      withTiming(index * ROW_HEIGHT, {duration: MOTION_DURATION_MS});
    return {transform: [{translateY}]};
  });

  return {gesture, animatedStyle, isDragging};
}
