import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, EmojiCircle, IconButton, ListRow} from '@/components/ui';
import {useServices} from '@/providers/ServicesContext';
import {useUpdateSettings} from '@/providers/SettingsProvider';

import {useBackupStatus} from '../hooks/useBackupStatus';

export function BackupReminder(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {clock} = useServices();
  const updateSettings = useUpdateSettings();
  const {isReminderDue} = useBackupStatus();
  if (!isReminderDue) return null;

  return (
    <Card className="mt-3 flex-row items-center pr-1">
      <View className="flex-1">
        <ListRow
          leading={<EmojiCircle name="package" color="teal" />}
          title={t('backup.reminder.title')}
          subtitle={t('backup.reminder.message')}
          onPress={() => navigate('Backup')}
        />
      </View>
      <IconButton
        variant="plain"
        icon={X}
        label={t('backup.reminder.dismiss')}
        onPress={() =>
          updateSettings({
            backupReminderDismissedAt: clock.getNow().toISOString(),
          })
        }
      />
    </Card>
  );
}
