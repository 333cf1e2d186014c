import {DEFAULT_SETTINGS} from '@/store/settings';

import {getBackupStatus, isBackupReminderDue} from './backupStatus';

const JANUARY_1 = '2027-01-01T03:00:00.000Z';
const JANUARY_20 = '2027-01-20T03:00:00.000Z';
const MARCH_1 = '2027-03-01T03:00:00.000Z';

describe.each([
  [
    'the first change',
    {firstChangeSinceBackupAt: JANUARY_1},
    '2027-01-30',
    '2027-01-31',
  ],
  [
    'the last backup',
    {lastBackupAt: JANUARY_1, firstChangeSinceBackupAt: JANUARY_20},
    '2027-01-30',
    '2027-01-31',
  ],
  [
    'a dismissal',
    {firstChangeSinceBackupAt: JANUARY_1, backupReminderDismissedAt: MARCH_1},
    '2027-03-30',
    '2027-03-31',
  ],
])(
  'the reminder after %s',
  (_description, timestamps, lastHiddenDate, dueDate) => {
    const settings = {...DEFAULT_SETTINGS, ...timestamps};

    it('is not due after 29 days', () => {
      expect(isBackupReminderDue(settings, lastHiddenDate)).toBe(false);
    });

    it('is due after 30 days', () => {
      expect(isBackupReminderDue(settings, dueDate)).toBe(true);
    });
  },
);

it('never reminds without a change', () => {
  expect(
    isBackupReminderDue(
      {...DEFAULT_SETTINGS, lastBackupAt: JANUARY_1},
      '2028-01-01',
    ),
  ).toBe(false);
});

it.each([
  ['none', {firstChangeSinceBackupAt: JANUARY_1}],
  ['current', {lastBackupAt: JANUARY_1}],
  ['outdated', {lastBackupAt: JANUARY_1, firstChangeSinceBackupAt: JANUARY_20}],
])('has the status %s for %j', (expected, timestamps) => {
  expect(getBackupStatus({...DEFAULT_SETTINGS, ...timestamps})).toBe(expected);
});
