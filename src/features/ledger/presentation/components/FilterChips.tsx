import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';

import type {EntryFilter} from '../../domain/entryFilter';
import {listFilterOptions, OPTION_FIELDS} from '../../domain/filterOptions';
import {
  ALL_DATES,
  findCalendarMonth,
  type FilterPeriod,
} from '../../domain/filterPeriod';
import {useEntryOptions} from '../hooks/useEntryOptions';

interface RemovableChipProps {
  /** Without it, nothing is rendered. */
  label: string | undefined;
  onRemove(): void;
}

function RemovableChip({label, onRemove}: RemovableChipProps): ReactNode {
  const {t} = useTranslation();
  if (label === undefined) return null;
  return (
    <Chip
      label={label}
      aria-label={t('entryFilter.remove', {label})}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

function usePeriodLabel(period: FilterPeriod): string | undefined {
  const {t} = useTranslation();
  const {formatDate, formatMonth, formatRange} = useDateFormatter();
  const {startDate: start, endDate: end} = period;
  const month = findCalendarMonth(period);
  if (month) return formatMonth(month);
  if (start && end) return formatRange({start, end});
  if (start) return t('entryFilter.fromDate', {date: formatDate(start)});
  if (end) return t('entryFilter.untilDate', {date: formatDate(end)});
  return undefined;
}

interface FilterChipsProps {
  filter: EntryFilter;
  onChange(filter: EntryFilter): void;
}

export function FilterChips({filter, onChange}: FilterChipsProps): ReactNode {
  const {t} = useTranslation();
  const periodLabel = usePeriodLabel(filter);
  const entryOptions = useEntryOptions().data;
  const options = entryOptions && listFilterOptions(entryOptions, t);

  return (
    <View className="mb-3 flex-row flex-wrap gap-2">
      <RemovableChip
        label={periodLabel}
        onRemove={() => onChange({...filter, ...ALL_DATES})}
      />
      {OPTION_FIELDS.map(field => (
        <RemovableChip
          key={field}
          label={
            options?.[field].find(({value}) => value === filter[field])?.label
          }
          onRemove={() => onChange({...filter, [field]: undefined})}
        />
      ))}
    </View>
  );
}
