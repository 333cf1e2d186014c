import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from './Icon';

const FILL_CLASSES = {primary: 'bg-primary-container', red: 'bg-red-fill'};

interface IconTileProps {
  icon: LucideIcon;
  color?: keyof typeof FILL_CLASSES;
}

/** The leading icon of a settings or action row. */
export function IconTile({icon, color = 'primary'}: IconTileProps): ReactNode {
  return (
    <View
      className={`h-9 w-9 items-center justify-center rounded-control ${FILL_CLASSES[color]}`}>
      <Icon icon={icon} color={color} size={18} />
    </View>
  );
}
