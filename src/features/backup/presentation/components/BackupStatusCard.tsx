import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDateFormatter} from '@/i18n/useDateFormatter';

import {useBackupStatus} from '../hooks/useBackupStatus';
import {BackupSummaryCard} from './BackupSummaryCard';

const STATUS_ICONS = {
  none: {icon: Smartphone, color: 'on-inverse-amber'},
  outdated: {icon: Clock, color: 'on-inverse-amber'},
  current: {icon: CircleCheck, color: 'on-inverse-income'},
} as const;

export function BackupStatusCard(): ReactNode {
  const {t} = useTranslation();
  const {formatRelativeDate} = useDateFormatter();
  const {status, lastBackupDate} = useBackupStatus();

  return (
    <BackupSummaryCard
      label={t('backup.lastBackup')}
      value={
        lastBackupDate ? formatRelativeDate(lastBackupDate) : t('backup.never')
      }
      detail={{...STATUS_ICONS[status], text: t(`backup.statuses.${status}`)}}
    />
  );
}
