import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';

import type {ScheduledNotification} from '@/services/notifications';
import {groupBy} from '@/utils/collections';
import {addDaysToDate, type IsoDate} from '@/utils/dates';

import type {FridgeItem} from './fridgeItem';

const MAX_NAME_COUNT = 3;

export type ReminderItem = Pick<FridgeItem, 'name' | 'bestBefore'>;

interface ReminderOptions {
  now: Date;
  /** Local `HH:mm`. */
  time: string;
  shouldHideNames: boolean;
  t: TFunction;
}

interface ReminderDay {
  date: IsoDate;
  dueToday: ReminderItem[];
  dueTomorrow: ReminderItem[];
}

function listReminderDays(items: ReminderItem[]): ReminderDay[] {
  const itemsByDate = groupBy(items, item => item.bestBefore);
  const dates = [...itemsByDate.keys()].flatMap(date => [
    addDaysToDate(date, -1),
    date,
  ]);
  return [...new Set(dates)].sort().map(date => ({
    date,
    dueToday: itemsByDate.get(date) ?? [],
    dueTomorrow: itemsByDate.get(addDaysToDate(date, 1)) ?? [],
  }));
}

function formatNames(items: ReminderItem[], t: TFunction): string {
  const names = items
    .slice(0, MAX_NAME_COUNT)
    .map(item => item.name)
    .join(t('fridgeReminder.nameSeparator'));
  const itemCount = items.length - MAX_NAME_COUNT;
  return itemCount > 0
    ? t('fridgeReminder.moreNames', {names, itemCount})
    : names;
}

function formatBody(
  day: ReminderDay,
  {shouldHideNames, t}: ReminderOptions,
): string {
  if (shouldHideNames) {
    return t('fridgeReminder.itemCount', {
      count: day.dueToday.length + day.dueTomorrow.length,
    });
  }
  return (['dueToday', 'dueTomorrow'] as const)
    .filter(key => day[key].length > 0)
    .map(key => t(`fridgeReminder.${key}`, {names: formatNames(day[key], t)}))
    .join('\n');
}

/** One notification for each future day on which an item is due that day or the next. */
export function buildReminders(
  items: ReminderItem[],
  options: ReminderOptions,
): ScheduledNotification[] {
  const {now, time, t} = options;
  return listReminderDays(items)
    .map(day => ({
      timestamp: parseISO(`${day.date}T${time}`).getTime(),
      title: t('fridgeReminder.title'),
      body: formatBody(day, options),
    }))
    .filter(({timestamp}) => timestamp > now.getTime());
}
