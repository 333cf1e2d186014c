import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {OverlayHost} from '@/components/ui';
import {ACCOUNT_ROUTES} from '@/features/accounts/presentation/routes';
import {BACKUP_ROUTES} from '@/features/backup/presentation/routes';
import {BUDGET_ROUTES} from '@/features/budgets/presentation/routes';
import {CATEGORY_ROUTES} from '@/features/categories/presentation/routes';
import {CSV_ROUTES} from '@/features/csv/presentation/routes';
import {FIXED_COST_ROUTES} from '@/features/fixed-costs/presentation/routes';
import {FRIDGE_ROUTES} from '@/features/fridge/presentation/routes';
import {LEDGER_ROUTES} from '@/features/ledger/presentation/routes';
import {RECEIPT_CAPTURE_ROUTES} from '@/features/receipt-capture/presentation/routes';
import {SETTINGS_ROUTES} from '@/features/settings/presentation/routes';
import {SHELF_LIFE_ROUTES} from '@/features/shelf-life/presentation/routes';
import {SHOPPING_ROUTES} from '@/features/shopping/presentation/routes';
import {SUMMARY_ROUTES} from '@/features/summary/presentation/routes';

import {Tabs} from './Tabs';

// Every screen is pushed, because a native modal presentation would draw above the lock screen.
export const RootStack = createNativeStackNavigator({
  layout: ({state, children}) => (
    <OverlayHost hasTabBar={state.routes[state.index]?.name === 'Tabs'}>
      {children}
    </OverlayHost>
  ),
  screenOptions: {headerShown: false},
  screens: {
    Tabs,
    ...ACCOUNT_ROUTES,
    ...BACKUP_ROUTES,
    ...BUDGET_ROUTES,
    ...CATEGORY_ROUTES,
    ...CSV_ROUTES,
    ...FIXED_COST_ROUTES,
    ...FRIDGE_ROUTES,
    ...LEDGER_ROUTES,
    ...RECEIPT_CAPTURE_ROUTES,
    ...SETTINGS_ROUTES,
    ...SHELF_LIFE_ROUTES,
    ...SHOPPING_ROUTES,
    ...SUMMARY_ROUTES,
  },
});

type RootStackType = typeof RootStack;

// Types every `navigation.navigate` call from the screens' own props.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
