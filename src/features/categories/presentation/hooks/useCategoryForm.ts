import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUnsavedChangesGuard} from '@/components/form';
import type {CategoryKind} from '@/database/enums';
import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {createCategory, updateCategory} from '../../data/categoryRepository';
import type {Category, CategoryInput} from '../../domain/category';
import {
  buildCategoryDraft,
  createCategorySchema,
  type CategoryDraft,
} from '../../domain/categoryDraft';

interface CategoryFormState {
  control: Control<CategoryDraft, unknown, CategoryInput>;
  submitForm(): Promise<void>;
  closeScreen(): void;
}

/** `category` is null for a new category. */
export function useCategoryForm(
  kind: CategoryKind,
  category: Category | null,
  sameKindCategories: Category[],
): CategoryFormState {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const runCreate = useDatabaseMutation(createCategory);
  const runUpdate = useDatabaseMutation(updateCategory);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: buildCategoryDraft(category, t),
    resolver: zodResolver(
      createCategorySchema(category, sameKindCategories, t),
    ),
  });
  const {closeScreen} = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async input => {
    const result = await (category
      ? runUpdate(category.id, input)
      : runCreate(kind, input));
    if (!result.isSuccess) return;
    closeScreen();
    // A new category is the last row, which is usually below the visible ones.
    if (!category)
      showToast({message: t('categories.added', {name: input.name})});
  });

  return {control, submitForm, closeScreen};
}
