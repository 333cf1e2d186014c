import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type {EmojiName} from '@/theme/emoji';

import {Emoji} from './Emoji';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {ROW_HEIGHT, useRowDrag, type RowDragOptions} from './useRowDrag';

interface ReorderableRowProps extends RowDragOptions {
  name: string;
  icon: EmojiName;
}

export function ReorderableRow({
  name,
  icon,
  ...dragOptions
}: ReorderableRowProps): ReactNode {
  const {t} = useTranslation();
  const {gesture, animatedStyle, isDragging} = useRowDrag(dragOptions);
  const {index, rowCount, onDrop} = dragOptions;

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: '100%',
          height: ROW_HEIGHT,
          zIndex: isDragging ? 1 : 0,
        },
        animatedStyle,
      ]}>
      <View
        className={`flex-1 flex-row items-center pr-1 ${isDragging ? 'bg-primary-container' : 'bg-surface'}`}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            className="h-full flex-row items-center gap-2 px-2.5">
            <Icon icon={GripVertical} color="muted" />
            <Emoji name={icon} size={26} />
          </View>
        </GestureDetector>
        <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <IconButton
          icon={ChevronUp}
          label={t('recordEditor.moveUp', {name})}
          variant="plain"
          disabled={index === 0}
          onPress={() => onDrop(index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('recordEditor.moveDown', {name})}
          variant="plain"
          disabled={index === rowCount - 1}
          onPress={() => onDrop(index + 1)}
        />
      </View>
    </Animated.View>
  );
}
