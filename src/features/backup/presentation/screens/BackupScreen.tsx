import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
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
  const {progress, pendingDestination, errorMessage, startExport} =
    useExportBackup();

  const footer = (
    <>
      {errorMessage !== null && (
        <Notice variant="error" message={errorMessage} />
      )}
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="tonal"
          icon={Share}
          label={t('backup.share')}
          isBusy={pendingDestination === 'shareSheet'}
          disabled={pendingDestination === 'file'}
          onPress={() => startExport('shareSheet')}
        />
        <Button
          className="flex-1"
          icon={FolderDown}
          label={t('backup.saveFile')}
          isBusy={pendingDestination === 'file'}
          disabled={pendingDestination === 'shareSheet'}
          onPress={() => startExport('file')}
        />
      </View>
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
