import type {BottomTabBarButtonProps} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {Icon} from '@/components/ui';
import type {Settings} from '@/store/settings';

export type TabName = Settings['lastTab'];

const SIDE_TAB_ICONS = {
  Ledger: BookOpen,
  Fridge: Refrigerator,
  Shopping: ShoppingBasket,
  Settings: SettingsIcon,
};

interface TabIconProps {
  name: TabName;
  isFocused: boolean;
}

export function TabIcon({name, isFocused}: TabIconProps): ReactNode {
  if (name !== 'Receipt') {
    return (
      <Icon
        icon={SIDE_TAB_ICONS[name]}
        color={isFocused ? 'primary' : 'muted'}
        size={24}
      />
    );
  }
  return (
    <View className="absolute bottom-0.5 h-14 w-14 items-center justify-center rounded-full bg-primary">
      <Icon icon={ScanLine} color="on-primary" size={26} />
    </View>
  );
}

/** The default tab button has no pressed state on iOS. */
export function TabButton(props: BottomTabBarButtonProps): ReactNode {
  return (
    <Pressable
      role="tab"
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      // The labels do not scale, so iOS enlarges them on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      className="flex-1 items-center justify-center active:opacity-60"
      onPress={props.onPress}>
      {props.children}
    </Pressable>
  );
}
