import type {ReactNode} from 'react';

import {formatYen} from '@/utils/money';

import {Text, type TextColor} from './Text';

/** `¥9,999,999` is the longest text that fits at the display size. */
const MAX_DISPLAY_LENGTH = 10;

interface LargeAmountProps {
  amount: number;
  color?: TextColor;
}

/** The main figure of a `SummaryCard`. */
export function LargeAmount({
  amount,
  color = 'on-inverse',
}: LargeAmountProps): ReactNode {
  const text = formatYen(amount);
  return (
    <Text
      variant={text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      color={color}>
      {text}
    </Text>
  );
}
