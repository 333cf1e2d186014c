import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';

import {FLOATING_SHADOW} from '@/theme/tokens';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface FloatingAddButtonProps extends TouchableProps {
  label: string;
}

export function FloatingAddButton({
  label,
  ...props
}: FloatingAddButtonProps): ReactNode {
  return (
    <Touchable
      className="absolute bottom-4 right-5 min-h-[52px] flex-row items-center gap-2 rounded-full bg-text pl-4 pr-5"
      style={FLOATING_SHADOW}
      {...props}>
      <Icon icon={Plus} color="background" size={22} />
      <Text variant="bodyStrong" color="background">
        {label}
      </Text>
    </Touchable>
  );
}
