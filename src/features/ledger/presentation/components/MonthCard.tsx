import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Icon,
  LargeAmount,
  QueryContent,
  SummaryCard,
  Text,
  Touchable,
} from '@/components/ui';
import {useCurrentMonth} from '@/providers/useLedgerMonth';
import type {IsoMonth} from '@/utils/dates';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {EntryTotals} from '../../domain/entryTotals';
import {useMonthOverview} from '../hooks/useMonthOverview';
import {BudgetStatus} from './BudgetStatus';

interface MonthProps {
  month: IsoMonth;
}

function MonthTotals({
  month,
  totals,
}: MonthProps & {totals: EntryTotals}): ReactNode {
  const {t} = useTranslation();
  const isCurrentMonth = month === useCurrentMonth();
  const label = t(isCurrentMonth ? 'ledger.spentThisMonth' : 'ledger.spent');

  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-2">
      <View
        accessible
        role="group"
        aria-label={t('common.labelWithValue', {
          label,
          value: formatYen(totals.spending),
        })}>
        <Text variant="caption" color="on-inverse-muted">
          {label}
        </Text>
        <LargeAmount amount={totals.spending} />
      </View>
      {totals.income > 0 && (
        <View accessible className="grow items-end pb-1">
          <Text variant="caption" color="on-inverse-muted">
            {t('entryKinds.income')}
          </Text>
          <Text variant="bodyStrong" color="on-inverse-income">
            {formatSignedYen(totals.income)}
          </Text>
        </View>
      )}
    </View>
  );
}

function SetBudgetLink({month}: MonthProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Touchable
      className="-mb-2.5 min-h-11 flex-row items-center gap-0.5 self-start"
      onPress={() => navigate('Budgets', {month})}>
      <Text variant="bodyStrong" color="on-inverse-primary">
        {t('ledger.setBudget')}
      </Text>
      <Icon icon={ChevronRight} color="on-inverse-primary" size={18} />
    </Touchable>
  );
}

export function MonthCard({month}: MonthProps): ReactNode {
  const query = useMonthOverview(month);
  return (
    <QueryContent query={query}>
      {({totals, budgetOverview}) => (
        <SummaryCard>
          <MonthTotals month={month} totals={totals} />
          {budgetOverview ? (
            <BudgetStatus overview={budgetOverview} />
          ) : (
            <SetBudgetLink month={month} />
          )}
        </SummaryCard>
      )}
    </QueryContent>
  );
}
