import type {ReactNode} from 'react';
import Svg, {Rect} from 'react-native-svg';

export const PLOT_HEIGHT = 112;

const GROUP_WIDTH = 16;
const BAR_GAP = 1.5;
const BAR_RADIUS = 3.5;
const MIN_BAR_HEIGHT = 2;

export interface Bar {
  amount: number;
  color: string;
}

interface BarGroupProps {
  bars: readonly Bar[];
  scaleMaximum: number;
}

/** The bars of one column. An amount of zero or less has no bar. */
export function BarGroup({bars, scaleMaximum}: BarGroupProps): ReactNode {
  const barWidth = (GROUP_WIDTH - BAR_GAP * (bars.length - 1)) / bars.length;
  return (
    <Svg width={GROUP_WIDTH} height={PLOT_HEIGHT}>
      {bars.map(({amount, color}, index) => {
        if (amount <= 0) return null;
        const height = Math.max(
          (amount / scaleMaximum) * PLOT_HEIGHT,
          MIN_BAR_HEIGHT,
        );
        return (
          <Rect
            key={index}
            x={index * (barWidth + BAR_GAP)}
            y={PLOT_HEIGHT - height}
            width={barWidth}
            // The lower corners fall outside the viewport, so only the top is rounded.
            height={height + BAR_RADIUS}
            rx={BAR_RADIUS}
            fill={color}
          />
        );
      })}
    </Svg>
  );
}
