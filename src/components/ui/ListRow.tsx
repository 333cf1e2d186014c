import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps extends TouchableProps {
  title: string;
  /** A string is shown as a muted caption. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row of a `Card`. It is a button when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );

  if (!props.onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable className={ROW_CLASSES} {...props}>
      {content}
    </Touchable>
  );
}
