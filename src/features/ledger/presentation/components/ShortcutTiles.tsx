import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text, Touchable} from '@/components/ui';
import type {IsoMonth} from '@/utils/dates';

interface ShortcutTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

function ShortcutTile({icon, label, onPress}: ShortcutTileProps): ReactNode {
  return (
    <Touchable
      className="flex-1 items-center gap-0.5 rounded-card border border-border bg-surface px-0.5 pb-2 pt-2.5"
      onPress={onPress}>
      <Icon icon={icon} color="primary" />
      <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function ShortcutTiles({month}: {month: IsoMonth}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <View className="mt-3 flex-row gap-2">
      <ShortcutTile
        icon={ChartPie}
        label={t('ledger.shortcuts.summary')}
        onPress={() => navigate('Summary', {month})}
      />
      <ShortcutTile
        icon={CalendarDays}
        label={t('ledger.shortcuts.calendar')}
        onPress={() => navigate('Calendar', {month})}
      />
      <ShortcutTile
        icon={Target}
        label={t('ledger.shortcuts.budgets')}
        onPress={() => navigate('Budgets', {month})}
      />
      <ShortcutTile
        icon={Wallet}
        label={t('ledger.shortcuts.accounts')}
        onPress={() => navigate('Accounts')}
      />
    </View>
  );
}
