import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SectionHeader} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useTheme} from '@/providers/ThemeProvider';
import {formatYen} from '@/utils/money';

import type {MonthlyFoodLoss} from '../../../domain/foodLoss';
import {MonthlyChartCard, type MonthColumn} from '../charts/MonthlyChartCard';

interface FoodLossHistorySectionProps {
  history: readonly MonthlyFoodLoss[];
}

export function FoodLossHistorySection({
  history,
}: FoodLossHistorySectionProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatShortMonth} = useDateFormatter();

  function buildColumn({
    month,
    lossAmount,
    discardedCount,
    usedUpCount,
  }: MonthlyFoodLoss): MonthColumn {
    return {
      month,
      label: formatShortMonth(month),
      bars: [{amount: lossAmount, color: colors.primary}],
      figures: [
        {label: t('foodLoss.unused'), value: formatYen(lossAmount)},
        {
          label: t('foodLoss.discarded'),
          value: t('foodLoss.itemCount', {count: discardedCount}),
        },
        {
          label: t('foodLoss.usedUp'),
          value: t('foodLoss.itemCount', {count: usedUpCount}),
          color: 'primary',
        },
      ],
    };
  }

  return (
    <>
      <SectionHeader title={t('foodLoss.history')} />
      <MonthlyChartCard columns={history.map(buildColumn)} />
    </>
  );
}
