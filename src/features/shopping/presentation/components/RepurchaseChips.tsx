import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionHeader} from '@/components/ui';
import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';
import {useToday} from '@/providers/TodayProvider';

import type {ShoppingOverview} from '../../data/shoppingOverviewRepository';
import {suggestRepurchases} from '../../domain/suggestions';
import type {ShoppingActions} from '../hooks/useShoppingActions';
import {FoodChip} from './FoodChip';

interface RepurchaseChipsProps {
  overview: ShoppingOverview;
  rules: ShelfLifeRule[];
  onAdd: ShoppingActions['addItem'];
}

export function RepurchaseChips({
  overview,
  rules,
  onAdd,
}: RepurchaseChipsProps): ReactNode {
  const {items, inStockItems, usedUpItems} = overview;
  const {t} = useTranslation();
  const today = useToday();
  const names = useMemo(
    () =>
      suggestRepurchases(
        usedUpItems,
        [...items, ...inStockItems],
        rules,
        today,
      ),
    [usedUpItems, items, inStockItems, rules, today],
  );
  if (names.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('shopping.recentlyUsedUp')} />
      <View className="flex-row flex-wrap gap-2">
        {names.map(name => (
          <FoodChip
            key={name}
            name={name}
            onPress={() => onAdd({name, quantity: ''})}
          />
        ))}
      </View>
    </View>
  );
}
