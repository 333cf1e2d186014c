import type {TFunction} from 'i18next';

import {formatYen} from '@/utils/money';

import {MONTHS_PER_YEAR, type PostedEntry} from './fixedRule';
import {LAST_DAY_OF_MONTH} from './fixedRuleDraft';

export function formatInterval(intervalMonths: number, t: TFunction): string {
  if (intervalMonths === 1) return t('fixedCosts.monthly');
  if (intervalMonths === MONTHS_PER_YEAR) return t('fixedCosts.yearly');
  return t('fixedCosts.everyMonths', {monthCount: intervalMonths});
}

/** Day 31 is clamped in shorter months, so it always means the month's last day. */
export function formatDayOfMonth(day: number, t: TFunction): string {
  return day === LAST_DAY_OF_MONTH
    ? t('fixedCosts.lastDay')
    : t('fixedCosts.dayOfMonth', {day});
}

/** Returns null when nothing was posted. */
export function describePostedEntries(
  entries: readonly PostedEntry[],
  t: TFunction,
): string | null {
  const [firstEntry] = entries;
  if (!firstEntry) return null;
  if (entries.length === 1) {
    return t('fixedCosts.postedEntry', {
      name: firstEntry.note,
      amount: formatYen(firstEntry.amount),
    });
  }
  const names = new Set(entries.map(entry => entry.note));
  return t('fixedCosts.postedEntries', {
    entryCount: entries.length,
    names: [...names].join(t('fixedCosts.nameSeparator')),
  });
}
