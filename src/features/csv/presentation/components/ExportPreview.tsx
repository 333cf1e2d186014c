import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Icon, SectionHeader, Text} from '@/components/ui';

import {buildHeaderRow} from '../../domain/exportRows';
import type {EntrySummary} from '../../domain/importPlan';
import {EntrySummaryCard} from './EntrySummaryCard';

interface ExportPreviewProps {
  summary: EntrySummary;
}

export function ExportPreview({summary}: ExportPreviewProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <EntrySummaryCard label={t('csvExport.summaryLabel')} summary={summary} />
      <SectionHeader title={t('csvExport.columns')} />
      <Card className="flex-row flex-wrap gap-y-2 p-3.5">
        {buildHeaderRow(t).map(columnName => (
          <View key={columnName} className="w-1/2 flex-row items-center gap-2">
            <Icon icon={Check} color="primary" size={16} />
            <Text variant="label" className="flex-1">
              {columnName}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="muted" className="px-1 pt-2">
        {t('csvExport.explanation')}
      </Text>
    </>
  );
}
