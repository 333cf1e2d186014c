import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  LargeAmount,
  ProgressBar,
  SummaryCard,
  SummaryTile,
  Text,
} from '@/components/ui';
import {sumBy} from '@/utils/collections';
import {formatYen} from '@/utils/money';

import type {BudgetedCategory} from '../../domain/budget';
import {getBudgetLevel} from '../../domain/budgetLevel';
import {INVERSE_BAR_COLORS} from '../budgetColors';

interface BudgetTotalCardProps {
  budgets: readonly BudgetedCategory[];
}

export function BudgetTotalCard({budgets}: BudgetTotalCardProps): ReactNode {
  const {t} = useTranslation();
  const budget = sumBy(budgets, row => row.budget);
  const spending = sumBy(budgets, row => row.spending);
  const level = getBudgetLevel(spending, budget);
  const isExceeded = level === 'exceeded';

  return (
    <SummaryCard className="gap-3.5 pb-5">
      <View className="-mb-1.5">
        <Text variant="caption" color="on-inverse-muted">
          {t(isExceeded ? 'budgets.totalOver' : 'budgets.totalLeft')}
        </Text>
        <LargeAmount
          amount={Math.abs(budget - spending)}
          color={isExceeded ? 'on-inverse-red' : 'on-inverse'}
        />
      </View>
      <ProgressBar
        isInverse
        label={t('budgets.total')}
        ratio={spending / budget}
        color={INVERSE_BAR_COLORS[level]}
      />
      <View className="flex-row flex-wrap gap-2.5">
        <SummaryTile label={t('budgets.spent')} value={formatYen(spending)} />
        <SummaryTile label={t('budgets.total')} value={formatYen(budget)} />
      </View>
    </SummaryCard>
  );
}
