import {useTranslation} from 'react-i18next';

import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useSetting} from '@/providers/SettingsProvider';
import type {IsoMonth} from '@/utils/dates';
import {getMonthRange} from '@/utils/monthRange';

/** The returned function adds the date range to the month's name unless months start on the 1st. */
export function useMonthCaption(): (month: IsoMonth) => string {
  const {t} = useTranslation();
  const {formatMonth, formatMonthRange} = useDateFormatter();
  const monthStartDay = useSetting('monthStartDay');

  return month => {
    if (monthStartDay === 1) return formatMonth(month);
    const range = getMonthRange(month, monthStartDay);
    return formatMonth(month) + t('common.separator') + formatMonthRange(range);
  };
}
