import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '@/providers/ThemeProvider';
import {sumBy} from '@/utils/collections';

const SIZE = 128;
const RING_WIDTH = 17;
const ARC_GAP = 2.5;
const MIN_ARC_LENGTH = 1;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const RING_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};

interface DonutChartProps extends PropsWithChildren {
  /** The text alternative, which also replaces `children` for screen readers. */
  label: string;
  /** Drawn clockwise from the top. The shares sum to 1. */
  arcs: readonly {color: string; share: number}[];
}

export function DonutChart({
  label,
  arcs,
  children,
}: DonutChartProps): ReactNode {
  const {colors} = useTheme();
  const gap = arcs.length > 1 ? ARC_GAP : 0;

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE}>
        {arcs.length === 0 && (
          <Circle {...RING_PROPS} stroke={colors['neutral-fill']} />
        )}
        {arcs.map(({color, share}, index) => {
          const startShare = sumBy(arcs.slice(0, index), arc => arc.share);
          const arcLength = Math.max(
            share * CIRCUMFERENCE - gap,
            MIN_ARC_LENGTH,
          );
          return (
            <Circle
              key={index}
              {...RING_PROPS}
              stroke={color}
              strokeDasharray={[arcLength, CIRCUMFERENCE - arcLength]}
              transform={`rotate(${startShare * 360 - 90} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <View className="absolute inset-0 items-center justify-center px-5">
        {children}
      </View>
    </View>
  );
}
