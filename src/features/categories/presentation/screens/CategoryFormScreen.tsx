import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '@/components/form';
import {QueryScreen} from '@/components/ui';
import type {CategoryKind} from '@/database/enums';

import type {Category} from '../../domain/category';
import {CategoryFields} from '../components/CategoryFields';
import {DeleteCategorySheet} from '../components/DeleteCategorySheet';
import {useCategories} from '../hooks/useCategories';
import {useCategoryForm} from '../hooks/useCategoryForm';

type CategoryFormParams = {kind: CategoryKind; categoryId?: string};

interface CategoryFormProps extends CategoryFormParams {
  title: string;
  categories: Category[];
}

function CategoryForm({
  title,
  categories,
  kind,
  categoryId,
}: CategoryFormProps): ReactNode {
  // Read once, because the screen is still closing after the category is deleted.
  const [category] = useState(
    categories.find(({id}) => id === categoryId) ?? null,
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const sameKindCategories = categories.filter(other => other.kind === kind);
  const {control, submitForm, closeScreen} = useCategoryForm(
    kind,
    category,
    sameKindCategories,
  );

  return (
    <FormScreen
      title={title}
      onSave={submitForm}
      onDelete={category ? () => setIsDeleting(true) : undefined}>
      <CategoryFields control={control} kind={kind} />
      {category && isDeleting && (
        <DeleteCategorySheet
          category={category}
          sameKindCategories={sameKindCategories}
          onDeleted={closeScreen}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormScreen>
  );
}

export function CategoryFormScreen({
  route: {params},
}: StaticScreenProps<CategoryFormParams>): ReactNode {
  const {t} = useTranslation();
  const query = useCategories();
  const title = t(
    params.categoryId ? 'categories.edit' : `categories.new.${params.kind}`,
  );
  return (
    <QueryScreen query={query} title={title}>
      {categories => (
        <CategoryForm
          key={params.categoryId}
          title={title}
          categories={categories}
          {...params}
        />
      )}
    </QueryScreen>
  );
}
