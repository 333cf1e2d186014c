import type {
  Notifications,
  ScheduledNotification,
} from '@/services/notifications';

export interface FakeNotifications extends Notifications {
  /** The result of both `hasPermission` and `requestPermission`. */
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  scheduled: ScheduledNotification[];
}

export function createFakeNotifications(): FakeNotifications {
  const notifications: FakeNotifications = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduled: [],

    async hasPermission(): Promise<boolean> {
      return notifications.isPermissionGranted;
    },

    async requestPermission(): Promise<boolean> {
      notifications.permissionRequestCount += 1;
      return notifications.isPermissionGranted;
    },

    async replaceSchedule(schedule: ScheduledNotification[]): Promise<void> {
      notifications.scheduled = [...schedule];
    },

    async cancelAll(): Promise<void> {
      notifications.scheduled = [];
    },
  };
  return notifications;
}
