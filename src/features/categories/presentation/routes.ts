import {CategoriesScreen} from './screens/CategoriesScreen';
import {CategoryFormScreen} from './screens/CategoryFormScreen';

export const CATEGORY_ROUTES = {
  Categories: CategoriesScreen,
  CategoryForm: CategoryFormScreen,
};
