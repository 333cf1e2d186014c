import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

const FILL_CLASSES = {
  muted: 'bg-neutral-fill',
  primary: 'bg-primary-container',
  red: 'bg-red-fill',
  orange: 'bg-orange-fill',
  amber: 'bg-amber-fill',
  yellow: 'bg-yellow-fill',
  business: 'bg-business-fill',
};

export type BadgeColor = keyof typeof FILL_CLASSES;

interface BadgeProps {
  label: string;
  color?: BadgeColor;
  className?: string;
}

export function Badge({
  label,
  color = 'muted',
  className = '',
}: BadgeProps): ReactNode {
  return (
    <View
      className={`rounded-full px-2 py-0.5 ${FILL_CLASSES[color]} ${className}`}>
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
