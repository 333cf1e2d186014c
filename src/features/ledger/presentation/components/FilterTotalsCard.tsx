import {useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton, LargeAmount, SummaryCard, Text} from '@/components/ui';
import {formatSignedYen} from '@/utils/money';

import type {EntryFilter} from '../../domain/entryFilter';
import {useFilterTotals} from '../hooks/useEntryList';

/** The count and the sums of all matching entries, including pages that are not loaded. */
export function FilterTotalsCard({filter}: {filter: EntryFilter}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {data: totals, isError} = useFilterTotals(filter);
  if (!totals || isError || totals.entryCount === 0) return null;

  const {entryCount, spending, income} = totals;
  const isIncomeOnly = spending === 0 && income > 0;
  const caption = [
    t(isIncomeOnly ? 'entryKinds.income' : 'ledger.spent'),
    t('entryFilter.entryCount', {count: entryCount}),
  ].join(t('common.separator'));

  return (
    <SummaryCard className="flex-row items-center gap-2">
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="caption" color="on-inverse-muted">
          {caption}
        </Text>
        {isIncomeOnly ? (
          <LargeAmount amount={income} color="on-inverse-income" />
        ) : (
          <LargeAmount amount={spending} />
        )}
        {income > 0 && !isIncomeOnly && (
          <Text variant="labelStrong" color="on-inverse-income">
            {`${t('entryKinds.income')} ${formatSignedYen(income)}`}
          </Text>
        )}
      </View>
      <IconButton
        icon={Share}
        variant="inverse"
        label={t('entryFilter.exportCsv')}
        onPress={() => navigate('CsvExport', {filter})}
      />
    </SummaryCard>
  );
}
