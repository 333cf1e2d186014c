import type {LucideIcon} from 'lucide-react-native';
import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';

import type {EmojiName} from '@/theme/emoji';

import {Emoji} from './Emoji';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  emoji?: EmojiName;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** When set, the chip is a radio option unless `role` says otherwise. */
  isSelected?: boolean;
}

export function Chip({
  label,
  emoji,
  icon,
  trailingIcon,
  isSelected,
  ...props
}: ChipProps): ReactNode {
  const color = isSelected ? 'on-primary' : 'text';
  const stateClass = isSelected
    ? 'border-primary bg-primary'
    : 'border-border bg-surface';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      className={`min-h-11 max-w-64 flex-row items-center gap-1.5 rounded-full border px-3.5 ${stateClass}`}
      {...props}>
      {emoji && <Emoji name={emoji} size={20} />}
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text
        variant="labelStrong"
        color={color}
        numberOfLines={1}
        className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

/** One scrolling row that extends past its parent's screen padding to the display edges. */
export function ChipRow({children}: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5">
      {children}
    </ScrollView>
  );
}
