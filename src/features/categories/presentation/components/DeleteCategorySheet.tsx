import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DeleteRecordSheet} from '@/components/form';
import {countReferences} from '@/database/entryReferences';
import {getCategoryName} from '@/i18n/recordNames';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {deleteCategory} from '../../data/categoryRepository';
import type {Category} from '../../domain/category';

interface DeleteCategorySheetProps {
  category: Category;
  sameKindCategories: Category[];
  onDeleted(): void;
  onClose(): void;
}

export function DeleteCategorySheet({
  category,
  sameKindCategories,
  ...props
}: DeleteCategorySheetProps): ReactNode {
  const {t} = useTranslation();
  const runDelete = useDatabaseMutation(deleteCategory);
  const referencesQuery = useDatabaseQuery(
    ['categoryReferences', category.id],
    database => countReferences(database, 'categoryId', category.id),
  );

  return (
    <DeleteRecordSheet
      name={getCategoryName(category, t)}
      referencesQuery={referencesQuery}
      targets={sameKindCategories
        .filter(other => other.id !== category.id)
        .map(other => ({value: other.id, label: getCategoryName(other, t)}))}
      messages={{
        unused: t('categories.deleteUnused'),
        inUse: t(`categories.deleteInUse.${category.kind}`),
        blocked: t('categories.deleteBlocked'),
      }}
      onDelete={targetId => runDelete(category.id, targetId)}
      {...props}
    />
  );
}
