import {
  BottomTabBar,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';

/** iOS has no trait for `role="tab"`: VoiceOver announces a tab only inside a `tabbar` container. */
export function TabBar(props: BottomTabBarProps): ReactNode {
  return (
    <View
      collapsable={false}
      accessibilityRole={Platform.select({ios: 'tabbar'})}>
      <BottomTabBar {...props} />
    </View>
  );
}
