import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {useServices} from '@/providers/ServicesContext';
import {useSetting, useUpdateSettings} from '@/providers/SettingsProvider';
import {useAppMutation} from '@/providers/useAppMutation';
import {useForegroundEffect} from '@/providers/useForegroundEffect';

/** Before most households shop for dinner. */
const DEFAULT_REMINDER_TIME = '16:00';

interface ReminderSetting {
  /** Null while the reminder is off. */
  time: string | null;
  isPermissionDenied: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  setTime(time: string): Promise<void>;
}

export function useReminderSetting(): ReminderSetting {
  const {notifications} = useServices();
  const updateSettings = useUpdateSettings();
  const time = useSetting('reminderTime');
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const requestPermission = useAppMutation(
    () => notifications.requestPermission(),
    'fridgeReminder.failed',
  );
  const {data: hasPermission, refetch} = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
  });
  useForegroundEffect(refetch);

  function setTime(reminderTime: string | null): Promise<void> {
    return updateSettings({reminderTime});
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (!isEnabled) return setTime(null);
    const result = await requestPermission();
    await refetch();
    setHasRequestedPermission(true);
    if (result.isSuccess && result.value) await setTime(DEFAULT_REMINDER_TIME);
  }

  const isPermissionDenied =
    hasPermission === false && (time !== null || hasRequestedPermission);
  return {time, isPermissionDenied, setEnabled, setTime};
}
