import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';

import type {Clock} from '../clock';
import type {Notifications, ScheduledNotification} from '../notifications';

const CHANNEL_ID = 'reminders';

/** Android keeps about 50 pending notifications and iOS 64. */
const MAX_PENDING_COUNT = 50;

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function scheduleNotification(
  id: string,
  {timestamp, title, body}: ScheduledNotification,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {channelId: CHANNEL_ID, smallIcon: 'ic_notification'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // The default is an exact alarm, which needs the SCHEDULE_EXACT_ALARM permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

export function createNotifications(clock: Clock): Notifications {
  // The library warns without a background handler. A tap only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    async hasPermission(): Promise<boolean> {
      return isAuthorized(await notifee.getNotificationSettings());
    },

    async requestPermission(): Promise<boolean> {
      return isAuthorized(await notifee.requestPermission());
    },

    async replaceSchedule(
      notifications: ScheduledNotification[],
      channelName: string,
    ): Promise<void> {
      await notifee.cancelTriggerNotifications();
      await notifee.createChannel({id: CHANNEL_ID, name: channelName});

      // The library throws on a timestamp that is not in the future.
      const now = clock.getNow().getTime();
      const upcomingNotifications = notifications
        .filter(({timestamp}) => timestamp > now)
        .sort((first, second) => first.timestamp - second.timestamp)
        .slice(0, MAX_PENDING_COUNT);

      // With ids by index, overlapping calls overwrite each other instead of adding duplicates.
      for (const [index, notification] of upcomingNotifications.entries()) {
        await scheduleNotification(`reminder-${index}`, notification);
      }
    },

    cancelAll(): Promise<void> {
      return notifee.cancelAllNotifications();
    },
  };
}
