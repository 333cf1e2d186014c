import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ExportButtons,
  Notice,
  ProgressOverlay,
  QueryContent,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '@/components/ui';

import {BackupStatusCard} from '../components/BackupStatusCard';
import {RecordCountTable} from '../components/RecordCountTable';
import {useExportBackup} from '../hooks/useExportBackup';
import {useRecordCounts} from '../hooks/useRecordCounts';

export function BackupScreen(): ReactNode {
  const {t} = useTranslation();
  const countsQuery = useRecordCounts();
  const {progress, errorMessage, saveBackup, shareBackup} = useExportBackup();

  const footer = (
    <>
      {errorMessage !== null && (
        <Notice variant="error" message={errorMessage} />
      )}
      <ExportButtons onShare={shareBackup} onSave={saveBackup} />
    </>
  );

  return (
    <ProgressOverlay progress={progress}>
      <Screen
        header={<ScreenHeader title={t('backup.title')} />}
        footer={footer}>
        <BackupStatusCard />
        <Text variant="label" color="muted" className="px-1 pt-3">
          {t('backup.explanation')}
        </Text>
        <SectionHeader title={t('backup.contents')} />
        <QueryContent query={countsQuery}>
          {counts => <RecordCountTable storedCounts={counts} />}
        </QueryContent>
      </Screen>
    </ProgressOverlay>
  );
}
