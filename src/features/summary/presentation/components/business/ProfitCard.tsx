import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LargeAmount, SummaryCard, SummaryTile, Text} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {formatYen} from '@/utils/money';

import {
  getYearRange,
  type BusinessReport,
} from '../../../domain/businessReport';

interface ProfitCardProps {
  report: BusinessReport;
}

export function ProfitCard({
  report: {year, income, spending},
}: ProfitCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatMonthRange} = useDateFormatter();
  return (
    <SummaryCard className="gap-3 pb-5">
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="on-inverse-muted">
            {t('businessYear.profit')}
          </Text>
          <Text variant="caption" color="on-inverse-muted">
            {formatMonthRange(getYearRange(year))}
          </Text>
        </View>
        <LargeAmount amount={income - spending} />
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <SummaryTile
          label={t('businessYear.income')}
          value={formatYen(income)}
        />
        <SummaryTile
          label={t('businessYear.expenses')}
          value={formatYen(spending)}
        />
      </View>
    </SummaryCard>
  );
}
