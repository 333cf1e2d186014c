import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useServices} from '@/providers/ServicesContext';
import {useSetting} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import {useForegroundEffect} from '@/providers/useForegroundEffect';

import {listReminderItems} from '../../data/fridgeRepository';
import {buildReminders, type ReminderItem} from '../../domain/reminders';

/** Keeps the pending notifications in step with the items, the settings and the language. */
export function useReminderScheduling(): void {
  const {t} = useTranslation();
  const {clock, notifications} = useServices();
  const showToast = useShowToast();
  const today = useToday();
  const time = useSetting('reminderTime');
  const shouldHideNames = useSetting('lockEnabled');
  const isEnabled = time !== null;
  const {data: items} = useDatabaseQuery(
    ['reminderItems', today, isEnabled],
    async database => (isEnabled ? listReminderItems(database, today) : []),
  );

  async function replaceReminders(dueItems: ReminderItem[]): Promise<void> {
    if (!isEnabled || !(await notifications.hasPermission()))
      return notifications.cancelAll();
    // A notification that was delivered before the lock was turned on still names food.
    if (shouldHideNames) await notifications.cancelAll();
    await notifications.replaceSchedule(
      buildReminders(dueItems, {now: clock.getNow(), time, shouldHideNames, t}),
      t('fridgeReminder.setting'),
    );
  }

  const {mutate: scheduleReminders} = useMutation({
    // Mutations in one scope run in sequence, so an earlier schedule cannot overwrite a later one.
    scope: {id: 'reminders'},
    mutationFn: replaceReminders,
    onError: () =>
      showToast({message: t('fridgeReminder.failed'), isError: true}),
  });

  useEffect(() => {
    if (items) scheduleReminders(items);
  }, [scheduleReminders, items, time, shouldHideNames, t]);

  // The permission and the time zone can change while the app is in the background.
  useForegroundEffect(() => {
    if (items && isEnabled) scheduleReminders(items);
  });
}
