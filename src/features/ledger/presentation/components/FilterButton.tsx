import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/ui';

import type {EntryFilter} from '../../domain/entryFilter';
import {FilterSheet} from './FilterSheet';

interface FilterButtonProps {
  filter: EntryFilter;
  onApply(filter: EntryFilter): void;
}

export function FilterButton({filter, onApply}: FilterButtonProps): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyFilter(editedFilter: EntryFilter): void {
    setIsSheetOpen(false);
    onApply(editedFilter);
  }

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('entryFilter.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FilterSheet
          initialFilter={filter}
          onApply={applyFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
