import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

/** Has no padding, because list rows bring their own. */
export function Card({className = '', ...props}: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      {...props}
    />
  );
}

/** The dark card that holds a screen's main figure. Its text uses the `on-inverse` colors. */
export function SummaryCard({className = '', ...props}: ViewProps): ReactNode {
  return (
    <View
      className={`rounded-summary bg-surface-inverse px-5 py-4 ${className}`}
      {...props}
    />
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one card. */
export function CardSegment({
  isFirst,
  isLast,
  className = '',
  ...props
}: CardSegmentProps): ReactNode {
  // Android stops drawing a clipped view's children when a border width is removed instead of set to 0.
  const topClass = isFirst ? 'rounded-t-card border-t' : 'border-t-0';
  const bottomClass = isLast ? 'rounded-b-card border-b' : 'border-b-0';
  return (
    <View
      className={`overflow-hidden border-x border-border bg-surface ${topClass} ${bottomClass} ${className}`}
      {...props}
    />
  );
}
