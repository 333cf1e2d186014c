import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FloatingAddButton, Screen, type TouchableProps} from '@/components/ui';
import {useMonthRange} from '@/providers/useLedgerMonth';

import {toFilterPeriod} from '../../domain/filterPeriod';
import {EmptyMonth} from '../components/EmptyMonth';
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
  const [month, setMonth] = useLedgerTabMonth();
  const query = useEntryList(toFilterPeriod(useMonthRange(month)));
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const isEmpty = query.data?.length === 0 && !query.isError;

  const quickAddProps: TouchableProps = {
    accessibilityActions: [
      {name: 'listPresets', label: t('presets.recordNow')},
    ],
    onAccessibilityAction: () => setIsQuickAddOpen(true),
    onLongPress: () => setIsQuickAddOpen(true),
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
          <EmptyMonth
            month={month}
            quickAddProps={quickAddProps}
            onMonthChange={setMonth}
          />
        }
      />
      {!isEmpty && (
        <FloatingAddButton
          label={t('ledger.add')}
          onPress={() => navigate('EntryForm')}
          {...quickAddProps}
        />
      )}
      {isQuickAddOpen && (
        <QuickAddSheet onClose={() => setIsQuickAddOpen(false)} />
      )}
    </Screen>
  );
}
