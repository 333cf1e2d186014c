import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {OptionPicker} from '@/components/form';
import {Touchable} from '@/components/ui';
import type {Category} from '@/features/categories/domain/category';
import {getCategoryName} from '@/i18n/recordNames';

import {CategoryTile, type CategoryTileProps} from './CategoryTile';

const COLUMN_COUNT = 5;
const COLUMN_STYLE = {width: `${100 / COLUMN_COUNT}%`} as const;

/** The row scrolls the selected tile to this distance from its left edge, in points. */
const SELECTED_TILE_INSET = 130;

function CategoryOption({
  onPress,
  ...tileProps
}: CategoryTileProps & {onPress(): void}): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={tileProps.isSelected}
      onPress={onPress}>
      <CategoryTile {...tileProps} />
    </Touchable>
  );
}

interface CategoryChoiceProps {
  categories: Category[];
  value: string | null;
  onChange(categoryId: string): void;
}

/** Opens the full list. It shows `shownCategory`, a selection that has no tile of its own. */
function MoreTile({
  categories,
  shownCategory,
  ...pickerProps
}: CategoryChoiceProps & {shownCategory?: Category}): ReactNode {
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
        maxLineCount={2}
      />
    </OptionPicker>
  );
}

/** Each tile is as wide as its name. */
function CategoryRow(props: CategoryChoiceProps): ReactNode {
  const {categories, value, onChange} = props;
  const scrollRef = useRef<ScrollView>(null);
  const [tileOffsets, setTileOffsets] = useState<Record<string, number>>({});
  const selectedOffset = value === null ? 0 : (tileOffsets[value] ?? 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedOffset - SELECTED_TILE_INSET, 0),
    });
  }, [selectedOffset]);

  function setTileOffset(categoryId: string, offset: number): void {
    setTileOffsets(offsets => ({...offsets, [categoryId]: offset}));
  }

  return (
    <View className="flex-row">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-ml-5"
        contentContainerClassName="pl-5 pr-1">
        {categories.map(category => (
          <View
            key={category.id}
            className="min-w-14 max-w-40"
            onLayout={event =>
              setTileOffset(category.id, event.nativeEvent.layout.x)
            }>
            <CategoryOption
              category={category}
              isSelected={category.id === value}
              maxLineCount={1}
              onPress={() => onChange(category.id)}
            />
          </View>
        ))}
      </ScrollView>
      <View className="-mr-0.5 border-l border-border pl-1.5">
        <MoreTile {...props} />
      </View>
    </View>
  );
}

interface CategorySelectorProps extends CategoryChoiceProps {
  rowCount: number;
}

function CategoryGrid({rowCount, ...props}: CategorySelectorProps): ReactNode {
  const {categories, value, onChange} = props;
  const cellCount = rowCount * COLUMN_COUNT;
  const visibleCount =
    categories.length > cellCount ? cellCount - 1 : cellCount;
  const hiddenCategories = categories.slice(visibleCount);

  return (
    <View className="-mx-0.5 flex-row flex-wrap gap-y-0.5">
      {categories.slice(0, visibleCount).map(category => (
        <View key={category.id} style={COLUMN_STYLE}>
          <CategoryOption
            category={category}
            isSelected={category.id === value}
            maxLineCount={2}
            onPress={() => onChange(category.id)}
          />
        </View>
      ))}
      {hiddenCategories.length > 0 && (
        <View style={COLUMN_STYLE}>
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
  return rowCount === 1 ? (
    <CategoryRow {...props} />
  ) : (
    <CategoryGrid rowCount={rowCount} {...props} />
  );
}
