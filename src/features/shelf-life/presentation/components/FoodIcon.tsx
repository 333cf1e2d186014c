import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Emoji, EmojiCircle} from '@/components/ui';
import type {EmojiName} from '@/theme/emoji';

import {useFoodEmoji} from '../hooks/useFoodEmoji';

const VARIANTS = {
  circle: {Component: EmojiCircle, size: 42},
  plain: {Component: Emoji, size: 24},
};

interface FoodIconProps {
  name: string;
  variant?: keyof typeof VARIANTS;
  /** Shown when `name` matches no rule. */
  fallback?: EmojiName;
}

/** Blank while the rules load, so that no list waits for them. */
export function FoodIcon({
  name,
  variant = 'circle',
  fallback = 'plate',
}: FoodIconProps): ReactNode {
  const emoji = useFoodEmoji(name, fallback);
  const {Component, size} = VARIANTS[variant];
  if (!emoji) return <View style={{width: size, height: size}} />;
  return <Component name={emoji} size={size} />;
}
