import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmojiCircle, Icon, Text} from '@/components/ui';
import type {Category} from '@/features/categories/domain/category';
import {getCategoryName} from '@/i18n/recordNames';

export interface CategoryTileProps {
  /** Without it, the tile reads "More". */
  category: Category | undefined;
  isSelected: boolean;
  maxLineCount: number;
}

export function CategoryTile({
  category,
  isSelected,
  maxLineCount,
}: CategoryTileProps): ReactNode {
  const {t} = useTranslation();
  const stateClass = isSelected
    ? 'border-primary bg-surface'
    : 'border-background bg-background';

  return (
    <View
      className={`items-center gap-0.5 rounded-control border-2 py-1 ${stateClass}`}>
      {category ? (
        <EmojiCircle name={category.icon} color={category.color} size={40} />
      ) : (
        <View className="h-10 w-10 items-center justify-center rounded-full bg-border">
          <Icon icon={Ellipsis} />
        </View>
      )}
      <Text
        variant="micro"
        numberOfLines={maxLineCount}
        className={maxLineCount === 1 ? 'px-0.5' : 'text-center'}>
        {category
          ? getCategoryName(category, t)
          : t('entryForm.moreCategories')}
      </Text>
    </View>
  );
}
