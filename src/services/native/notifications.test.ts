import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';

import {createNotifications} from './notifications';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('react-native-notify-kit/jest-mock'),
);

const NOW = new Date(2026, 4, 12, 9).getTime();
const notifications = createNotifications({getNow: () => new Date(NOW)});

function buildNotification(delay) {
  return {timestamp: NOW + delay, title: 'Use soon', body: 'Milk'};
}

function getScheduledDelays() {
  return notifee.createTriggerNotification.mock.calls.map(
    ([, trigger]) => trigger.timestamp - NOW,
  );
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['hasPermission', 'getNotificationSettings'],
  ['requestPermission', 'requestPermission'],
])('%s', (method, libraryMethod) => {
  it.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps %s to %s', async (status, expected) => {
    notifee[libraryMethod].mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await notifications[method]()).toBe(expected);
  });
});

it('schedules an inexact alarm', async () => {
  await notifications.replaceSchedule([buildNotification(1_000)], 'Reminders');

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    {
      id: 'reminder-0',
      title: 'Use soon',
      body: 'Milk',
      android: {channelId: 'reminders', smallIcon: 'ic_notification'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: NOW + 1_000,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
});

it('cancels the previous schedule', async () => {
  await notifications.replaceSchedule([], 'Reminders');

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
});

it('names the Android channel', async () => {
  await notifications.replaceSchedule([], 'お知らせ');

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'reminders',
    name: 'お知らせ',
  });
});

it('skips timestamps that are not in the future', async () => {
  await notifications.replaceSchedule(
    [-1, 0, 1].map(buildNotification),
    'Reminders',
  );

  expect(getScheduledDelays()).toEqual([1]);
});

it('keeps the 50 earliest notifications', async () => {
  const descendingDelays = Array.from({length: 60}, (_, index) => 60 - index);

  await notifications.replaceSchedule(
    descendingDelays.map(buildNotification),
    'Reminders',
  );

  expect(getScheduledDelays()).toHaveLength(50);
  expect(Math.max(...getScheduledDelays())).toBe(50);
});

it('rejects when scheduling fails', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('Not allowed'),
  );

  await expect(
    notifications.replaceSchedule([buildNotification(1)], 'Reminders'),
  ).rejects.toThrow('Not allowed');
});

it('cancels pending and delivered notifications', async () => {
  await notifications.cancelAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
});
