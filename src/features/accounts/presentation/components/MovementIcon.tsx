import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/ui';

interface MovementIconProps {
  icon: LucideIcon;
}

/** The leading icon of a history row that has no category. It matches `EmojiCircle` in size. */
export function MovementIcon({icon}: MovementIconProps): ReactNode {
  return (
    <View className="h-[42px] w-[42px] items-center justify-center rounded-full bg-primary-container">
      <Icon icon={icon} color="primary" />
    </View>
  );
}
