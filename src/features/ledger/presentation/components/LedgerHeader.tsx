import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton, MonthSwitcher, ScreenHeader} from '@/components/ui';
import {useMonthRange} from '@/providers/useLedgerMonth';
import type {IsoMonth} from '@/utils/dates';

import {toFilterPeriod} from '../../domain/filterPeriod';
import {FilterButton} from './FilterButton';

interface LedgerHeaderProps {
  month: IsoMonth;
  onMonthChange(month: IsoMonth): void;
}

/** A search covers all dates, and a filter starts from the shown month. */
export function LedgerHeader({
  month,
  onMonthChange,
}: LedgerHeaderProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const range = useMonthRange(month);

  return (
    <ScreenHeader
      variant="tab"
      title={<MonthSwitcher month={month} onChange={onMonthChange} />}>
      <IconButton
        icon={Search}
        label={t('common.search')}
        onPress={() =>
          navigate('Entries', {filter: {}, shouldFocusSearch: true})
        }
      />
      <FilterButton
        filter={toFilterPeriod(range)}
        onApply={filter => navigate('Entries', {filter})}
      />
    </ScreenHeader>
  );
}
