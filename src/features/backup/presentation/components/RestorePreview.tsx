import FileArchive from 'lucide-react-native/icons/file-archive';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice, QueryContent, SectionHeader, Text} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {toIsoDate} from '@/utils/dates';

import type {OpenedBackup} from '../../data/openBackup';
import {countBackupRecords} from '../../domain/backup';
import {useRecordCounts} from '../hooks/useRecordCounts';
import {BackUpFirstNotice} from './BackUpFirstNotice';
import {BackupSummaryCard} from './BackupSummaryCard';
import {RecordCountTable} from './RecordCountTable';

interface RestorePreviewProps {
  openedBackup: OpenedBackup;
}

export function RestorePreview({openedBackup}: RestorePreviewProps): ReactNode {
  const {t} = useTranslation();
  const {formatRelativeDate} = useDateFormatter();
  const countsQuery = useRecordCounts();
  const {backup, fileName, missingImageCount} = openedBackup;

  return (
    <>
      <BackupSummaryCard
        label={t('restore.createdAt')}
        value={formatRelativeDate(toIsoDate(new Date(backup.createdAt)))}
        detail={{
          icon: FileArchive,
          color: 'on-inverse-primary',
          text: fileName,
        }}
      />
      {missingImageCount > 0 && (
        <Notice
          className="mt-3"
          variant="warning"
          message={t('restore.missingImages', {count: missingImageCount})}
        />
      )}
      <QueryContent query={countsQuery} className="mt-3">
        {storedCounts => (
          <>
            <BackUpFirstNotice storedCounts={storedCounts} />
            <SectionHeader title={t('restore.comparison')} />
            <RecordCountTable
              storedCounts={storedCounts}
              backupCounts={countBackupRecords(backup)}
            />
            <Text variant="caption" color="muted" className="px-1 pt-2">
              {t('restore.settingsNote')}
            </Text>
          </>
        )}
      </QueryContent>
    </>
  );
}
