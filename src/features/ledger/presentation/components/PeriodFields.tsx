import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DateField, Field, SelectField} from '@/components/form';
import {useSetting} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';
import type {IsoDate} from '@/utils/dates';

import {
  changeEndDate,
  changeStartDate,
  getNamedPeriods,
  PERIOD_NAMES,
  type FilterPeriod,
} from '../../domain/filterPeriod';

interface PeriodFieldsProps {
  period: FilterPeriod;
  onChange(period: FilterPeriod): void;
}

/** Offers the common periods. It reads "Choose" while the dates match none of them. */
export function PeriodField({period, onChange}: PeriodFieldsProps): ReactNode {
  const {t} = useTranslation();
  const periods = getNamedPeriods(useToday(), useSetting('monthStartDay'));
  const selectedName = PERIOD_NAMES.find(
    name =>
      periods[name].startDate === period.startDate &&
      periods[name].endDate === period.endDate,
  );

  return (
    <SelectField
      label={t('entryFilter.period')}
      options={PERIOD_NAMES.map(name => ({
        value: name,
        label: t(`entryFilter.periods.${name}`),
      }))}
      value={selectedName ?? null}
      className="flex-1"
      onChange={name => onChange(periods[name])}
    />
  );
}

interface BoundaryFieldProps {
  label: string;
  value: IsoDate | undefined;
  onChange(date: IsoDate): void;
}

/** Uses the compact date field, because only it fits a date with its year at half width. */
function BoundaryField({
  label,
  value,
  onChange,
}: BoundaryFieldProps): ReactNode {
  return (
    <Field label={label} className="min-w-[48%] grow">
      <DateField
        label={label}
        isLabelHidden
        value={value ?? null}
        onChange={onChange}
      />
    </Field>
  );
}

export function DateRangeFields({
  period,
  onChange,
}: PeriodFieldsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <BoundaryField
        label={t('entryFilter.startDate')}
        value={period.startDate}
        onChange={date => onChange(changeStartDate(period, date))}
      />
      <BoundaryField
        label={t('entryFilter.endDate')}
        value={period.endDate}
        onChange={date => onChange(changeEndDate(period, date))}
      />
    </View>
  );
}
