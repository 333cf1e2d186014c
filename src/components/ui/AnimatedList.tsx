import type {ReactElement, ReactNode} from 'react';
import Animated, {
  FadeIn,
  FadeOut,
  LinearTransition,
} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '@/theme/tokens';

import {SCREEN_SCROLL_PROPS} from './Screen';

const ENTERING_ANIMATION = FadeIn.duration(MOTION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(MOTION_DURATION_MS);
const LAYOUT_ANIMATION = LinearTransition.duration(MOTION_DURATION_MS);

interface AnimatedListProps<Row> {
  rows: Row[];
  emptyState: ReactElement;
  footer?: ReactElement;
  renderRow(row: Row): ReactNode;
}

/** A screen's virtualized list whose rows fade in and out, and slide when they change position. */
export function AnimatedList<Row extends {key: string}>({
  rows,
  emptyState,
  footer,
  renderRow,
}: AnimatedListProps<Row>): ReactNode {
  return (
    <Animated.FlatList
      {...SCREEN_SCROLL_PROPS}
      data={rows}
      windowSize={5}
      // Android's clipping would hide the last rows during a layout animation.
      removeClippedSubviews={false}
      itemLayoutAnimation={LAYOUT_ANIMATION}
      skipEnteringExitingAnimations
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      renderItem={({item}) => (
        <Animated.View
          entering={ENTERING_ANIMATION}
          exiting={EXITING_ANIMATION}>
          {renderRow(item)}
        </Animated.View>
      )}
    />
  );
}
