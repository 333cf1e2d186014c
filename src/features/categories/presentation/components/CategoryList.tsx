import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Card,
  EmojiCircle,
  ListRow,
  ReorderableList,
  SectionHeader,
} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {reorderCategories} from '../../data/categoryRepository';
import type {Category} from '../../domain/category';

interface CategoryListProps {
  categories: Category[];
  isReordering: boolean;
}

export function CategoryList({
  categories,
  isReordering,
}: CategoryListProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const saveOrder = useDatabaseMutation(reorderCategories);
  const items = categories.map(category => ({
    ...category,
    name: getCategoryName(category, t),
  }));

  if (isReordering)
    return <ReorderableList items={items} onReorder={saveOrder} />;
  return (
    <>
      <SectionHeader title={t('categories.count', {count: items.length})} />
      <Card>
        {items.map(({id, kind, name, icon, color, isFood}) => (
          <ListRow
            key={id}
            title={name}
            subtitle={isFood ? t('categories.isFood') : undefined}
            leading={<EmojiCircle name={icon} color={color} />}
            hasChevron
            onPress={() => navigate('CategoryForm', {kind, categoryId: id})}
          />
        ))}
      </Card>
    </>
  );
}
