import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice, SummaryCard, Text} from '@/components/ui';

import type {ImportPlan, RejectedFile} from '../../domain/importPlan';
import {formatRejectedFile} from '../formatFileError';
import {EntrySummaryCard} from './EntrySummaryCard';

interface ImportOverviewProps {
  plan: ImportPlan;
  rejectedFiles: RejectedFile[];
  invalidRowCount: number;
}

export function ImportOverview({
  plan,
  rejectedFiles,
  invalidRowCount,
}: ImportOverviewProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="gap-3 pb-3">
      {plan.summary ? (
        <EntrySummaryCard
          label={t('csvImport.summaryLabel')}
          summary={plan.summary}
        />
      ) : (
        <SummaryCard className="gap-1">
          <Text role="heading" variant="heading" color="on-inverse">
            {t('csvImport.nothingNewTitle')}
          </Text>
          <Text variant="label" color="on-inverse-muted">
            {t(
              plan.skippedRows.length > 0
                ? 'csvImport.allSkippedMessage'
                : 'csvImport.noRowsMessage',
            )}
          </Text>
        </SummaryCard>
      )}
      {rejectedFiles.map((file, index) => (
        <Notice
          key={index}
          variant="error"
          message={formatRejectedFile(file, t)}
        />
      ))}
      {invalidRowCount > 0 && (
        <Notice
          variant="warning"
          message={t('csvImport.invalidRows', {count: invalidRowCount})}
        />
      )}
    </View>
  );
}
