import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

import {Icon, Text, Touchable, type TouchableProps} from '@/components/ui';

interface CardFooterButtonProps extends TouchableProps {
  label: string;
  icon: LucideIcon;
}

export function CardFooterButton({
  label,
  icon,
  ...props
}: CardFooterButtonProps): ReactNode {
  return (
    <Touchable
      className="min-h-11 flex-row items-center justify-center gap-1 border-t border-border px-3.5"
      {...props}>
      <Text variant="labelStrong" color="primary" className="shrink">
        {label}
      </Text>
      <Icon icon={icon} color="primary" size={16} />
    </Touchable>
  );
}
