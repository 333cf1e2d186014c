import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/ui';

import {hasUserRecords, type RecordCounts} from '../../domain/backup';
import {useBackupStatus} from '../hooks/useBackupStatus';

interface BackUpFirstNoticeProps {
  storedCounts: RecordCounts;
}

/** Offers an export before the data on this phone is replaced or deleted, unless the app is unused. */
export function BackUpFirstNotice({
  storedCounts,
}: BackUpFirstNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {status, hasChanges} = useBackupStatus();
  if (!hasChanges && !hasUserRecords(storedCounts)) return null;

  return (
    <Notice
      className="mt-3"
      variant={status === 'current' ? 'info' : 'warning'}
      message={t(`backup.backUpFirst.${status}`)}
      action={{
        label: t('backup.backUpFirst.action'),
        onPress: () => navigate('Backup'),
      }}
    />
  );
}
