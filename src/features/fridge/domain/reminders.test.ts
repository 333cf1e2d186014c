import {createI18n} from '@/i18n/createI18n';

import {buildReminders} from './reminders';

const OPTIONS = {
  now: new Date('2027-01-19T12:00'),
  time: '16:00',
  shouldHideNames: false,
  t: createI18n('en').t,
};
const MILK = {name: 'Milk', bestBefore: '2027-01-22'};
const TOFU = {name: 'Tofu', bestBefore: '2027-01-23'};

it('reminds at the local time on the day before and on the best-before date', () => {
  expect(
    buildReminders([MILK], OPTIONS).map(({timestamp}) => new Date(timestamp)),
  ).toEqual([new Date('2027-01-21T16:00'), new Date('2027-01-22T16:00')]);
});

it('combines the items of one day into one reminder', () => {
  expect(buildReminders([TOFU, MILK], OPTIONS).map(({body}) => body)).toEqual([
    'Tomorrow: Milk',
    'Today: Milk\nTomorrow: Tofu',
    'Today: Tofu',
  ]);
});

it('skips a time that has passed', () => {
  expect(
    buildReminders([MILK], {...OPTIONS, now: new Date('2027-01-22T16:00')}),
  ).toEqual([]);
});

it('counts the items after the third name', () => {
  const items = ['A', 'B', 'C', 'D', 'E'].map(name => ({...MILK, name}));

  expect(buildReminders(items, OPTIONS)[0].body).toBe(
    'Tomorrow: A, B, C and 2 more',
  );
});
