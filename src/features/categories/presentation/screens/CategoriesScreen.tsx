import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ListEditorScreen,
  QueryContent,
  SegmentedControl,
} from '@/components/ui';
import {CATEGORY_KINDS, type CategoryKind} from '@/database/enums';

import {CategoryList} from '../components/CategoryList';
import {useCategories} from '../hooks/useCategories';

export function CategoriesScreen(): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const query = useCategories();
  const [kind, setKind] = useState<CategoryKind>('expense');

  return (
    <ListEditorScreen
      title={t('categories.title')}
      addLabel={t('categories.add')}
      onAdd={() => navigate('CategoryForm', {kind})}>
      {isReordering => (
        <>
          <SegmentedControl
            label={t('fields.kind')}
            options={CATEGORY_KINDS.map(value => ({
              value,
              label: t(`entryKinds.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
          <QueryContent query={query} className="mt-4">
            {categories => (
              <CategoryList
                key={kind}
                categories={categories.filter(
                  category => category.kind === kind,
                )}
                isReordering={isReordering}
              />
            )}
          </QueryContent>
        </>
      )}
    </ListEditorScreen>
  );
}
