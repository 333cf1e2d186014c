import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, FloatingAddButton, Screen} from '@/components/ui';
import {useCurrentMonth, useMonthRange} from '@/providers/useLedgerMonth';

import {toFilterPeriod} from '../../domain/filterPeriod';
import {EmptyCurrentMonth, EmptyOtherMonth} from '../components/EmptyMonth';
import {EntryList} from '../components/EntryList';
import {LedgerHeader} from '../components/LedgerHeader';
import {MonthCard} from '../components/MonthCard';
import {QuickAddSheet} from '../components/QuickAddSheet';
import {ShortcutTiles} from '../components/ShortcutTiles';
import {useEntryList} from '../hooks/useEntryList';
import {useLedgerTabMonth} from '../hooks/useLedgerTab';

/** `notice` appears under the shortcut tiles and brings its own top margin. */
export function LedgerScreen({notice}: {notice: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useLedgerTabMonth();
  const query = useEntryList(toFilterPeriod(useMonthRange(month)));
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const isCurrentMonthEmpty =
    month === currentMonth && query.data?.length === 0;

  const addButtonProps: ComponentProps<typeof FloatingAddButton> = {
    label: t('ledger.add'),
    accessibilityActions: [
      {name: 'listPresets', label: t('presets.recordNow')},
    ],
    onAccessibilityAction: () => setIsQuickAddOpen(true),
    onLongPress: () => setIsQuickAddOpen(true),
    onPress: () => navigate('EntryForm'),
  };

  return (
    <Screen
      isScrollable={false}
      header={<LedgerHeader month={month} onMonthChange={setMonth} />}>
      <EntryList
        query={query}
        scrollResetKey={month}
        header={
          <>
            <MonthCard month={month} />
            <ShortcutTiles month={month} />
            {notice}
          </>
        }
        emptyState={
          isCurrentMonthEmpty ? (
            <EmptyCurrentMonth
              addButton={<Button icon={Plus} {...addButtonProps} />}
            />
          ) : (
            <EmptyOtherMonth
              month={month}
              onShowCurrentMonth={() => setMonth(currentMonth)}
            />
          )
        }
      />
      {!isCurrentMonthEmpty && <FloatingAddButton {...addButtonProps} />}
      {isQuickAddOpen && (
        <QuickAddSheet onClose={() => setIsQuickAddOpen(false)} />
      )}
    </Screen>
  );
}
