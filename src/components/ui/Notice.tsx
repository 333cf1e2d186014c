import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from './Icon';
import {Text, type TextColor} from './Text';
import {Touchable} from './Touchable';

type NoticeVariant = 'info' | 'warning' | 'error';

const VARIANTS: Record<
  NoticeVariant,
  {fillClass: string; color: TextColor; icon: LucideIcon}
> = {
  info: {fillClass: 'bg-primary-container', color: 'primary', icon: Info},
  warning: {fillClass: 'bg-amber-fill', color: 'amber', icon: TriangleAlert},
  error: {fillClass: 'bg-red-fill', color: 'red', icon: CircleAlert},
};

interface NoticeProps {
  message: string;
  variant?: NoticeVariant;
  action?: {label: string; onPress(): unknown};
  className?: string;
}

export function Notice({
  message,
  variant = 'info',
  action,
  className = '',
}: NoticeProps): ReactNode {
  const {fillClass, color, icon} = VARIANTS[variant];
  return (
    <View
      className={`flex-row gap-2.5 rounded-card px-3.5 py-3 ${fillClass} ${className}`}>
      <Icon icon={icon} color={color} size={18} />
      <View className="flex-1">
        <Text variant="label" role={variant === 'error' ? 'alert' : undefined}>
          {message}
        </Text>
        {action && (
          <Touchable
            className="-mb-3 min-h-11 justify-center self-start"
            onPress={action.onPress}>
            <Text variant="labelStrong" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
