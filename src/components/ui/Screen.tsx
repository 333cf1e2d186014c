import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SCREEN_PADDING} from '@/theme/tokens';

/** For a screen's own list. The bottom padding clears the floating button and the toast. */
export const SCREEN_SCROLL_PROPS = {
  contentContainerStyle: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 150,
  },
  keyboardShouldPersistTaps: 'handled',
  // iOS has no Back button that hides the keyboard.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} satisfies ScrollViewProps;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  /** With `false`, the children fill the screen without padding and scroll by themselves. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
        {header}
        {isScrollable ? (
          <ScrollView className="flex-1" {...SCREEN_SCROLL_PROPS}>
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className={`gap-2 px-5 pt-2 ${hasTabBar ? 'pb-8' : 'pb-3'}`}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
