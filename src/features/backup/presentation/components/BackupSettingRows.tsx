import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile, ListRow} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';

import {useBackupStatus} from '../hooks/useBackupStatus';

export function BackupSettingRows(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatRelativeDate} = useDateFormatter();
  const {lastBackupDate} = useBackupStatus();

  return (
    <>
      <ListRow
        leading={<IconTile icon={Archive} />}
        title={t('backup.title')}
        subtitle={t('common.labelWithValue', {
          label: t('backup.lastBackup'),
          value: lastBackupDate
            ? formatRelativeDate(lastBackupDate)
            : t('backup.never'),
        })}
        hasChevron
        onPress={() => navigate('Backup')}
      />
      <ListRow
        leading={<IconTile icon={ArchiveRestore} />}
        title={t('restore.title')}
        hasChevron
        onPress={() => navigate('Restore')}
      />
    </>
  );
}
