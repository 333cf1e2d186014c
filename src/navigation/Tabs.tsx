import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {
  NavigatorScreenParams,
  StaticScreenProps,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {BackupReminder} from '@/features/backup/presentation/components/BackupReminder';
import {useUrgentItemCount} from '@/features/fridge/presentation/hooks/useUrgentItemCount';
import {FridgeScreen} from '@/features/fridge/presentation/screens/FridgeScreen';
import type {LedgerTabParams} from '@/features/ledger/presentation/hooks/useLedgerTab';
import {LedgerScreen} from '@/features/ledger/presentation/screens/LedgerScreen';
import {ScanScreen} from '@/features/receipt-capture/presentation/screens/ScanScreen';
import {SettingsScreen} from '@/features/settings/presentation/screens/SettingsScreen';
import {ShoppingScreen} from '@/features/shopping/presentation/screens/ShoppingScreen';
import {
  useSettingsStore,
  useUpdateSettings,
} from '@/providers/SettingsProvider';
import {useTheme} from '@/providers/ThemeProvider';
import {FONT_FAMILIES} from '@/theme/tokens';

import {TabBar} from './TabBar';
import {TabButton, TabIcon, type TabName} from './TabButton';

type TabParamList = {Ledger: LedgerTabParams} & Record<
  Exclude<TabName, 'Ledger'>,
  undefined
>;

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

function LedgerTab(): ReactNode {
  return <LedgerScreen notice={<BackupReminder />} />;
}

export function Tabs(
  _props: StaticScreenProps<NavigatorScreenParams<TabParamList> | undefined>,
): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();
  const {lastTab} = useSettingsStore().getState().settings;
  const itemCount = useUrgentItemCount();
  const fridgeBadgeOptions = {
    tabBarBadge: itemCount,
    tabBarAccessibilityLabel: t('tabs.fridgeWithBadge', {itemCount}),
  };

  return (
    <Tab.Navigator
      initialRouteName={lastTab}
      tabBar={props => <TabBar {...props} />}
      screenListeners={({route}) => ({
        focus: () => updateSettings({lastTab: route.name}),
      })}
      screenOptions={({route}) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.strong,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarBadgeStyle: {fontFamily: FONT_FAMILIES.strong, fontSize: 11},
        tabBarButton: props => <TabButton {...props} />,
        tabBarIcon: ({focused}) => (
          <TabIcon name={route.name} isFocused={focused} />
        ),
      })}>
      <Tab.Screen name="Ledger" component={LedgerTab} />
      <Tab.Screen
        name="Fridge"
        component={FridgeScreen}
        options={itemCount > 0 ? fridgeBadgeOptions : {}}
      />
      <Tab.Screen name="Receipt" component={ScanScreen} />
      <Tab.Screen name="Shopping" component={ShoppingScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
