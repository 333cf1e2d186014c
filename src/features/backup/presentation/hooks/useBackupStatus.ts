import {useSetting} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';
import {toIsoDate, type IsoDate} from '@/utils/dates';

import {
  getBackupStatus,
  isBackupReminderDue,
  type BackupStatus,
} from '../../domain/backupStatus';

interface BackupState {
  status: BackupStatus;
  hasChanges: boolean;
  lastBackupDate: IsoDate | null;
  isReminderDue: boolean;
}

export function useBackupStatus(): BackupState {
  const today = useToday();
  const lastBackupAt = useSetting('lastBackupAt');
  const timestamps = {
    lastBackupAt,
    firstChangeSinceBackupAt: useSetting('firstChangeSinceBackupAt'),
    backupReminderDismissedAt: useSetting('backupReminderDismissedAt'),
  };
  return {
    status: getBackupStatus(timestamps),
    hasChanges: timestamps.firstChangeSinceBackupAt !== null,
    lastBackupDate:
      lastBackupAt === null ? null : toIsoDate(new Date(lastBackupAt)),
    isReminderDue: isBackupReminderDue(timestamps, today),
  };
}
