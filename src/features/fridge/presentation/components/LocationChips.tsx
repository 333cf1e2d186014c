import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip, ChipRow} from '@/components/ui';
import {STORAGE_LOCATIONS, type StorageLocation} from '@/database/enums';

import type {FridgeItem} from '../../domain/fridgeItem';
import {filterByLocation} from '../../domain/fridgeList';

interface LocationChipsProps {
  items: FridgeItem[];
  /** Null selects every location. */
  value: StorageLocation | null;
  onChange(location: StorageLocation | null): void;
}

export function LocationChips({
  items,
  value,
  onChange,
}: LocationChipsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ChipRow>
      {[null, ...STORAGE_LOCATIONS].map(location => (
        <Chip
          key={location ?? 'all'}
          label={t('fridge.locationCount', {
            location: t(location ? `locations.${location}` : 'common.all'),
            itemCount: filterByLocation(items, location).length,
          })}
          isSelected={location === value}
          onPress={() => onChange(location)}
        />
      ))}
    </ChipRow>
  );
}
