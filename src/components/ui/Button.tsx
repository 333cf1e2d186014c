import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '@/providers/ThemeProvider';

import {Icon} from './Icon';
import {Text, type TextColor} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'plain' | 'destructive';

const VARIANTS: Record<
  ButtonVariant,
  {containerClass: string; color: TextColor}
> = {
  primary: {containerClass: 'min-h-[54px] bg-primary', color: 'on-primary'},
  tonal: {
    containerClass: 'min-h-[54px] bg-primary-container',
    color: 'primary',
  },
  outline: {
    containerClass: 'min-h-[54px] border border-border bg-surface',
    color: 'text',
  },
  plain: {containerClass: 'min-h-11', color: 'primary'},
  destructive: {containerClass: 'min-h-[54px] bg-red-fill', color: 'red'},
};

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const {containerClass, color} = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-card px-4 py-2 ${containerClass} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
