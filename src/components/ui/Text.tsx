import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {getMaxFontScale} from '@/theme/tokens';

const VARIANT_CLASSES = {
  display: 'font-strong text-display',
  title: 'font-strong text-title',
  heading: 'font-strong text-heading',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  label: 'font-regular text-label',
  labelStrong: 'font-strong text-label',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  micro: 'font-strong text-micro',
};

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  background: 'text-background',
  primary: 'text-primary',
  income: 'text-income',
  red: 'text-red',
  orange: 'text-orange',
  amber: 'text-amber',
  yellow: 'text-yellow',
  business: 'text-business',
  'on-primary': 'text-on-primary',
  'on-inverse': 'text-on-inverse',
  'on-inverse-muted': 'text-on-inverse-muted',
  'on-inverse-primary': 'text-on-inverse-primary',
  'on-inverse-income': 'text-on-inverse-income',
  'on-inverse-amber': 'text-on-inverse-amber',
  'on-inverse-red': 'text-on-inverse-red',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

/** `variant` and `color` set the type; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
    />
  );
}
