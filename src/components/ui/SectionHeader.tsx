import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  /** A string is shown as a muted label. */
  trailing?: ReactNode;
}

/** Includes the space above and below it. */
export function SectionHeader({
  title,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 px-1 pb-1.5 pt-3.5">
      <Text
        role="heading"
        variant="labelStrong"
        color="muted"
        className="shrink">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="label" color="muted">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}
