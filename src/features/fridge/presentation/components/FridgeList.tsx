import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AnimatedList, Button, EmptyState, SectionHeader} from '@/components/ui';
import type {StorageLocation} from '@/database/enums';
import {useShelfLifeRules} from '@/features/shelf-life/presentation/hooks/useShelfLifeRules';
import {useToday} from '@/providers/TodayProvider';
import {formatYen} from '@/utils/money';

import type {FridgeItem} from '../../domain/fridgeItem';
import {
  buildFridgeRows,
  filterByLocation,
  searchFridgeItems,
  type FridgeListRow,
} from '../../domain/fridgeList';
import type {FridgeItemActions} from '../hooks/useFridgeItemActions';
import {FridgeRow} from './FridgeRow';
import {LocationChips} from './LocationChips';

interface FridgeListProps {
  items: FridgeItem[];
  searchText: string;
  onClearSearch(): void;
  onOpenItem(item: FridgeItem): void;
  onCloseItem: FridgeItemActions['closeItem'];
}

export function FridgeList({
  items,
  searchText,
  onClearSearch,
  onOpenItem,
  onCloseItem,
}: FridgeListProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {data: rules} = useShelfLifeRules();
  const [location, setLocation] = useState<StorageLocation | null>(null);
  const matchingItems = useMemo(
    () => searchFridgeItems(items, searchText, rules ?? []),
    [items, searchText, rules],
  );
  const rows = useMemo(
    () => buildFridgeRows(filterByLocation(matchingItems, location), today),
    [matchingItems, location, today],
  );

  function clearFilters(): void {
    setLocation(null);
    onClearSearch();
  }

  function renderRow(row: FridgeListRow): ReactNode {
    if (row.type === 'header') {
      const isTotalShown = row.key === 'useFirst' && row.totalPrice > 0;
      return (
        <SectionHeader
          title={t(`fridge.sections.${row.key}`)}
          trailing={
            isTotalShown &&
            t('fridge.worth', {amount: formatYen(row.totalPrice)})
          }
        />
      );
    }
    return (
      <FridgeRow
        item={row.item}
        onOpen={() => onOpenItem(row.item)}
        onCloseItem={status => onCloseItem(row.item, status)}
      />
    );
  }

  return (
    <>
      <View className="px-5 pb-1">
        <LocationChips
          items={matchingItems}
          value={location}
          onChange={setLocation}
        />
      </View>
      <AnimatedList
        // A new key starts each location's list at its top.
        key={location}
        rows={rows}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            emoji="magnifier"
            title={t('fridge.noResultsTitle')}
            message={t('fridge.noResultsMessage')}
            className="mt-2.5">
            <Button
              label={t('fridge.showAll')}
              variant="tonal"
              onPress={clearFilters}
            />
          </EmptyState>
        }
      />
    </>
  );
}
