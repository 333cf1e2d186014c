import type {TFunction} from 'i18next';

import type {CategoryRow} from '@/database/tables';

export interface Category extends Omit<CategoryRow, 'isFood'> {
  isFood: boolean;
}

export type CategoryInput = Pick<
  Category,
  'name' | 'isFood' | 'icon' | 'color'
>;

/** A default category follows the language until it is renamed. */
export function getCategoryName(
  {name, defaultKey}: Pick<Category, 'name' | 'defaultKey'>,
  t: TFunction,
): string {
  return name ?? t(`defaultCategories.${defaultKey ?? 'other'}`);
}
