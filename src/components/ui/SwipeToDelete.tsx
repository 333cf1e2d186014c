import Trash from 'lucide-react-native/icons/trash';
import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityProps} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {Icon} from './Icon';
import {Text} from './Text';

const DELETE_THRESHOLD = 96;

function DeleteAction(): ReactNode {
  const {t} = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 bg-red-fill px-5">
      <Icon icon={Trash} color="red" />
      <Text variant="labelStrong" color="red">
        {t('common.delete')}
      </Text>
    </View>
  );
}

/** Swipeable renders the action again whenever this function's identity changes. */
function renderDeleteAction(): ReactNode {
  return <DeleteAction />;
}

interface SwipeToDeleteProps {
  /** Resets the swipe when a list recycles this row for another item. */
  itemId: string;
  onDelete(): Promise<unknown>;
  /** Spread `accessibilityProps` on the row's button, so that screen readers can delete too. */
  children(accessibilityProps: AccessibilityProps): ReactNode;
}

export function SwipeToDelete({
  itemId,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const {t} = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  async function deleteItem(): Promise<void> {
    await onDelete();
    // The row is still in the list when the delete failed.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      // Leaves a drag to the right to the iOS back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableWillOpen={deleteItem}
      renderRightActions={renderDeleteAction}>
      <View className="bg-surface">
        {children({
          accessibilityActions: [{name: 'delete', label: t('common.delete')}],
          onAccessibilityAction: ({nativeEvent}) => {
            if (nativeEvent.actionName === 'delete') onDelete();
          },
        })}
      </View>
    </Swipeable>
  );
}
