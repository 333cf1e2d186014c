import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsContentCovered} from '@/providers/ContentCoveredContext';
import {useOverlayState} from '@/providers/OverlayProvider';
import {FLOATING_SHADOW, SCREEN_PADDING} from '@/theme/tokens';

import {Entrance} from './Entrance';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;

/** Clears the tab bar and the floating button or footer above it. */
const TAB_SCREEN_BOTTOM_OFFSET = 152;
/** Clears a footer with one row of buttons. */
const PUSHED_SCREEN_BOTTOM_OFFSET = 84;
const TOP_OFFSET = 8;

/** Shows the latest `showToast` call. Its timer does not run while the lock covers the app. */
export function ToastBar({hasTabBar}: {hasTabBar: boolean}): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const toast = useOverlayState(state => state.toast);
  const hideToast = useOverlayState(state => state.hideToast);
  const isSheetOpen = useOverlayState(state => state.openSheetIds.length > 0);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCovered = useIsContentCovered();

  useEffect(() => {
    if (!toast || isCovered) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, isCovered, hideToast]);

  if (!toast) return null;

  function undoAction(): void {
    hideToast();
    toast?.onUndo?.();
  }

  const bottomOffset = hasTabBar
    ? TAB_SCREEN_BOTTOM_OFFSET
    : PUSHED_SCREEN_BOTTOM_OFFSET;
  const position =
    isSheetOpen || isKeyboardVisible
      ? {top: insets.top + TOP_OFFSET}
      : {bottom: insets.bottom + bottomOffset};

  return (
    <Entrance
      offsetY={12}
      style={{
        position: 'absolute',
        left: SCREEN_PADDING,
        right: SCREEN_PADDING,
        ...position,
      }}>
      <View
        className="flex-row rounded-card border border-on-inverse/15 bg-surface-inverse"
        style={FLOATING_SHADOW}>
        <Touchable
          role="alert"
          className="min-h-[52px] flex-1 flex-row items-center gap-2.5 px-4 py-2"
          onPress={hideToast}>
          <Icon
            icon={toast.isError ? CircleAlert : CircleCheck}
            color={toast.isError ? 'on-inverse-red' : 'on-inverse-primary'}
            size={18}
          />
          <Text
            variant="label"
            color="on-inverse"
            numberOfLines={4}
            className="flex-1">
            {toast.message}
          </Text>
        </Touchable>
        {toast.onUndo && (
          <Touchable className="justify-center pl-2 pr-4" onPress={undoAction}>
            <Text variant="labelStrong" color="on-inverse-primary">
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </View>
    </Entrance>
  );
}
