import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {OptionPicker} from '@/components/form';
import {Touchable} from '@/components/ui';
import type {Category} from '@/features/categories/domain/category';
import {getCategoryName} from '@/i18n/recordNames';

import {CategoryTile} from './CategoryTile';

const COLUMN_COUNT = 5;

/** Leaves part of a tile visible at the edge, which shows that the row scrolls. */
const ROW_TILE_WIDTH = 60;

interface CategoryOptionsProps {
  categories: Category[];
  value: string | null;
  onChange(categoryId: string): void;
}

function CategoryOptions({
  categories,
  value,
  onChange,
  tileWidth,
}: CategoryOptionsProps & {tileWidth: number | `${number}%`}): ReactNode {
  return categories.map(category => (
    <Touchable
      key={category.id}
      role="radio"
      aria-checked={category.id === value}
      style={{width: tileWidth}}
      onPress={() => onChange(category.id)}>
      <CategoryTile category={category} isSelected={category.id === value} />
    </Touchable>
  ));
}

/** Opens the full list. It shows `shownCategory`, a selection that has no tile of its own. */
function MoreTile({
  categories,
  shownCategory,
  ...pickerProps
}: CategoryOptionsProps & {shownCategory?: Category}): ReactNode {
  const {t} = useTranslation();
  const options = categories.map(category => ({
    value: category.id,
    label: getCategoryName(category, t),
  }));
  return (
    <OptionPicker
      label={t('fields.category')}
      options={options}
      {...pickerProps}>
      <CategoryTile
        category={shownCategory}
        isSelected={shownCategory !== undefined}
      />
    </OptionPicker>
  );
}

function CategoryRow(props: CategoryOptionsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const selectedIndex = props.categories.findIndex(
    ({id}) => id === props.value,
  );

  function revealSelection(isAnimated: boolean): void {
    const x = Math.max(selectedIndex - 2, 0) * ROW_TILE_WIDTH;
    scrollRef.current?.scrollTo({x, animated: isAnimated});
  }
  const handleSelectionChange = useEffectEvent(() => revealSelection(true));
  useEffect(() => handleSelectionChange(), [selectedIndex]);

  return (
    <View className="flex-row">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-ml-5"
        contentContainerClassName="pl-5"
        onContentSizeChange={() => revealSelection(false)}>
        <CategoryOptions {...props} tileWidth={ROW_TILE_WIDTH} />
      </ScrollView>
      <View className="-mr-0.5 w-[50px] pl-1">
        <MoreTile {...props} />
      </View>
    </View>
  );
}

interface CategorySelectorProps extends CategoryOptionsProps {
  rowCount: number;
}

function CategoryGrid({rowCount, ...props}: CategorySelectorProps): ReactNode {
  const {categories, value} = props;
  const cellCount = rowCount * COLUMN_COUNT;
  const visibleCount =
    categories.length > cellCount ? cellCount - 1 : cellCount;
  const hiddenCategories = categories.slice(visibleCount);
  const tileWidth = `${100 / COLUMN_COUNT}%` as const;

  return (
    <View className="flex-row flex-wrap gap-y-0.5">
      <CategoryOptions
        {...props}
        categories={categories.slice(0, visibleCount)}
        tileWidth={tileWidth}
      />
      {hiddenCategories.length > 0 && (
        <View style={{width: tileWidth}}>
          <MoreTile
            {...props}
            shownCategory={hiddenCategories.find(({id}) => id === value)}
          />
        </View>
      )}
    </View>
  );
}

/** A grid of categories, or one scrolling row when `rowCount` is 1. */
export function CategorySelector({
  rowCount,
  ...props
}: CategorySelectorProps): ReactNode {
  const isScrolling = rowCount === 1 && props.categories.length > COLUMN_COUNT;
  return isScrolling ? (
    <CategoryRow {...props} />
  ) : (
    <CategoryGrid rowCount={rowCount} {...props} />
  );
}
