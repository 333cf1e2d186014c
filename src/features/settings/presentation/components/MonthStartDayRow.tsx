import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SelectRow} from '@/components/form';
import {IconTile} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useSetting, useUpdateSettings} from '@/providers/SettingsProvider';
import {useCurrentMonth, useMonthRange} from '@/providers/useLedgerMonth';
import {MAX_MONTH_START_DAY} from '@/store/settings';

const START_DAYS = Array.from(
  {length: MAX_MONTH_START_DAY},
  (_, index) => index + 1,
);

export function MonthStartDayRow(): ReactNode {
  const {t} = useTranslation();
  const {formatMonthRange} = useDateFormatter();
  const updateSettings = useUpdateSettings();
  const monthStartDay = useSetting('monthStartDay');
  const range = useMonthRange(useCurrentMonth());

  return (
    <SelectRow
      label={t('settings.monthStartDay')}
      description={formatMonthRange(range)}
      leading={<IconTile icon={CalendarRange} />}
      options={START_DAYS.map(day => ({
        value: day,
        label: t('settings.dayOfMonth', {day}),
      }))}
      value={monthStartDay}
      onChange={day => updateSettings({monthStartDay: day})}
    />
  );
}
