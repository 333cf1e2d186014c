export interface ScheduledNotification {
  /** Milliseconds since the epoch. */
  timestamp: number;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces every pending notification. Android shows `channelName` in its settings. */
  replaceSchedule(
    notifications: ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll(): Promise<void>;
}
