import {FlashList} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SearchField} from '@/components/form';
import {
  Button,
  CardSegment,
  EmptyState,
  IconButton,
  QueryScreen,
  Screen,
  SCREEN_SCROLL_PROPS,
  ScreenHeader,
  Text,
} from '@/components/ui';

import {listFoods, type Food} from '../../domain/food';
import {
  filterFoods,
  searchFoods,
  type FoodFilter,
} from '../../domain/searchFoods';
import type {ShelfLifeRule} from '../../domain/shelfLifeRule';
import {FoodFilterChips} from '../components/FoodFilterChips';
import {FoodRow} from '../components/FoodRow';
import {ResetTableButton} from '../components/ResetTableButton';
import {ShelfLifeSheet} from '../components/ShelfLifeSheet';
import {useShelfLifeRules} from '../hooks/useShelfLifeRules';

function ShelfLifeTable({rules}: {rules: ShelfLifeRule[]}): ReactNode {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<FoodFilter>('all');
  const [sheet, setSheet] = useState<{food: Food | null} | null>(null);
  const deferredSearchText = useDeferredValue(searchText);
  const foods = useMemo(() => listFoods(rules), [rules]);
  const visibleFoods = useMemo(
    () => searchFoods(filterFoods(foods, filter), deferredSearchText, rules),
    [foods, filter, deferredSearchText, rules],
  );
  const addFood = (): void => setSheet({food: null});

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('shelfLife.title')}>
          {foods.some(({rule}) => rule.isUserEdited) && <ResetTableButton />}
          <IconButton icon={Plus} label={t('common.add')} onPress={addFood} />
        </ScreenHeader>
      }>
      <View className="gap-2.5 px-5 pb-2.5">
        <SearchField
          placeholder={t('shelfLife.searchPlaceholder')}
          onChangeText={setSearchText}
        />
        <FoodFilterChips value={filter} onChange={setFilter} />
      </View>
      <FlashList
        // A new key starts each result list at its top.
        key={`${filter}:${deferredSearchText}`}
        {...SCREEN_SCROLL_PROPS}
        data={visibleFoods}
        keyExtractor={({rule}) => rule.keyword}
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: food, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === visibleFoods.length - 1}>
            <FoodRow food={food} onPress={() => setSheet({food})} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <Text variant="caption" color="muted" className="px-1 pb-2.5">
            {t('shelfLife.disclaimer')}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            emoji="magnifier"
            title={t('shelfLife.noResultsTitle')}
            message={t('shelfLife.noResultsMessage')}>
            <Button
              label={t('shelfLife.addTitle')}
              icon={Plus}
              onPress={addFood}
            />
          </EmptyState>
        }
      />
      {sheet && (
        <ShelfLifeSheet
          food={sheet.food}
          initialKeyword={searchText}
          rules={rules}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function ShelfLifeScreen(): ReactNode {
  const {t} = useTranslation();
  const rulesQuery = useShelfLifeRules();
  return (
    <QueryScreen query={rulesQuery} title={t('shelfLife.title')}>
      {rules => <ShelfLifeTable rules={rules} />}
    </QueryScreen>
  );
}
