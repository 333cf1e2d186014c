import type {ReactNode} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {useExclusiveAction} from './useExclusiveAction';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'children'
> {
  /** Further presses are ignored until a returned promise settles. */
  onPress?(): unknown;
  children?: ReactNode;
}

/** The base of every control: a button role, a pressed state and double-tap protection. */
export function Touchable({
  onPress,
  className = '',
  ...props
}: TouchableProps): ReactNode {
  const handlePress = useExclusiveAction(onPress);
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
