import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, QueryContent, Sheet} from '@/components/ui';

import type {EntryFilter} from '../../domain/entryFilter';
import {useFilterTotals} from '../hooks/useEntryList';
import {useEntryOptions} from '../hooks/useEntryOptions';
import {FilterFields} from './FilterFields';

interface FilterSheetProps {
  initialFilter: EntryFilter;
  onApply(filter: EntryFilter): void;
  onClose(): void;
}

export function FilterSheet({
  initialFilter,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const {t} = useTranslation();
  const optionsQuery = useEntryOptions();
  const [filter, setFilter] = useState(initialFilter);
  const totals = useFilterTotals(filter).data;

  function changeFilter(changes: EntryFilter): void {
    setFilter({...filter, ...changes});
  }

  return (
    <Sheet title={t('entryFilter.title')} onClose={onClose}>
      <QueryContent query={optionsQuery}>
        {entryOptions => (
          <FilterFields
            entryOptions={entryOptions}
            filter={filter}
            onChange={changeFilter}
          />
        )}
      </QueryContent>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          label={t('entryFilter.reset')}
          onPress={() => setFilter({searchText: filter.searchText})}
        />
        <Button
          label={
            totals
              ? t('entryFilter.showEntries', {count: totals.entryCount})
              : t('common.done')
          }
          className="flex-1"
          onPress={() => onApply(filter)}
        />
      </View>
    </Sheet>
  );
}
