import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {EmojiName} from '@/theme/emoji';

import {Card} from './Card';
import {EmojiCircle} from './Emoji';
import {Text} from './Text';
import {useIsShortScreen} from './useIsShortScreen';

interface EmptyStateProps {
  emoji: EmojiName;
  title: string;
  message: string;
  className?: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  emoji,
  title,
  message,
  className = '',
  children,
}: EmptyStateProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  return (
    <Card
      className={`items-center px-6 ${isShortScreen ? 'py-4' : 'py-7'} ${className}`}>
      <EmojiCircle name={emoji} color="teal" size={isShortScreen ? 56 : 96} />
      <Text role="heading" variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-1 text-center">
        {message}
      </Text>
      {children && <View className="mt-4 gap-2 self-stretch">{children}</View>}
    </Card>
  );
}
