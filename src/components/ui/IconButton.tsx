import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

import type {ColorToken} from '@/theme/tokens';

import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type IconButtonVariant = 'outline' | 'primary' | 'plain' | 'inverse';

const VARIANTS: Record<
  IconButtonVariant,
  {containerClass: string; color: ColorToken}
> = {
  outline: {containerClass: 'border border-border bg-surface', color: 'text'},
  primary: {containerClass: 'bg-primary', color: 'on-primary'},
  plain: {containerClass: '', color: 'muted'},
  inverse: {containerClass: 'bg-on-inverse/15', color: 'on-inverse'},
};

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  variant?: IconButtonVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  const {containerClass, color} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${containerClass} ${props.disabled ? 'opacity-30' : ''} ${className}`}
      {...props}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
