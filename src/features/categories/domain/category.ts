import type {CategoryRow} from '@/database/tables';

export interface Category extends Omit<CategoryRow, 'isFood'> {
  isFood: boolean;
}

export type CategoryInput = Pick<
  Category,
  'name' | 'isFood' | 'icon' | 'color'
>;
