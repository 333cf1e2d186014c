import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SummaryCard, SummaryTile, Text} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {EntrySummary} from '../../domain/importPlan';

interface EntrySummaryCardProps {
  label: string;
  summary: EntrySummary;
}

export function EntrySummaryCard({
  label,
  summary,
}: EntrySummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatRange} = useDateFormatter();
  return (
    <SummaryCard>
      <Text variant="caption" color="on-inverse-muted">
        {label}
      </Text>
      <Text variant="display" color="on-inverse">
        {t('csv.entryCount', {count: summary.entryCount})}
      </Text>
      <Text variant="label" color="on-inverse-primary">
        {formatRange(summary)}
      </Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <SummaryTile
          label={t('csv.spending')}
          value={formatYen(summary.spending)}
        />
        <SummaryTile
          label={t('entryKinds.income')}
          value={formatSignedYen(summary.income)}
          color="on-inverse-income"
        />
      </View>
    </SummaryCard>
  );
}
