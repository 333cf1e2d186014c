import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ProgressBar, Text} from '@/components/ui';
import {getBudgetLevel} from '@/features/budgets/domain/budgetLevel';
import {INVERSE_BAR_COLORS} from '@/features/budgets/presentation/budgetColors';
import {formatYen} from '@/utils/money';

import type {BudgetOverview} from '../../domain/budgetOverview';

/** The month card's budget bar. The marker on it is today's position in the month. */
export function BudgetStatus({
  overview,
}: {
  overview: BudgetOverview;
}): ReactNode {
  const {t} = useTranslation();
  const {budget, spending, remainingBudget, dailyBudget, elapsedRatio} =
    overview;
  const level = getBudgetLevel(spending, budget);

  return (
    <View className="mt-3 gap-2.5">
      <View>
        <ProgressBar
          isInverse
          label={t('ledger.budgetUsed')}
          ratio={spending / budget}
          color={INVERSE_BAR_COLORS[level]}
        />
        {elapsedRatio !== null && (
          <View
            className="absolute -top-1 -ml-0.5 h-4 w-[3px] rounded-full bg-on-inverse"
            style={{left: `${elapsedRatio * 100}%`}}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="bodyStrong" color="on-inverse">
          {t(
            level === 'exceeded'
              ? 'ledger.budgetExceeded'
              : 'ledger.budgetLeft',
            {
              amount: formatYen(Math.abs(remainingBudget)),
            },
          )}
        </Text>
        {dailyBudget !== null && (
          <Text variant="caption" color="on-inverse-muted">
            {t('ledger.dailyBudget', {amount: formatYen(dailyBudget)})}
          </Text>
        )}
      </View>
    </View>
  );
}
