import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionHeader, Text} from '@/components/ui';
import {useTheme} from '@/providers/ThemeProvider';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {MonthTotals} from '../../../domain/monthSummary';
import {LegendDot} from '../charts/LegendDot';
import {MonthlyChartCard, type MonthColumn} from '../charts/MonthlyChartCard';

interface TrendSectionProps {
  trend: readonly MonthTotals[];
}

export function TrendSection({trend}: TrendSectionProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();

  function buildColumn({month, income, spending}: MonthTotals): MonthColumn {
    const monthNumber = Number(month.slice(-2));
    return {
      month,
      label: String(monthNumber),
      bars: [
        {amount: income, color: colors['income-accent']},
        {amount: spending, color: colors['expense-accent']},
      ],
      figures: [
        {
          label: t('entryKinds.income'),
          value: formatSignedYen(income),
          color: 'income',
        },
        {label: t('entryKinds.expense'), value: formatYen(spending)},
        {
          label: t('summary.balance'),
          value: formatSignedYen(income - spending),
        },
      ],
    };
  }

  return (
    <>
      <SectionHeader
        title={t('summary.trend')}
        trailing={
          <View aria-hidden className="flex-row items-center gap-1">
            <LegendDot color={colors['income-accent']} />
            <Text variant="label" color="muted" className="mr-1.5">
              {t('entryKinds.income')}
            </Text>
            <LegendDot color={colors['expense-accent']} />
            <Text variant="label" color="muted">
              {t('entryKinds.expense')}
            </Text>
          </View>
        }
      />
      <MonthlyChartCard columns={trend.map(buildColumn)} />
    </>
  );
}
