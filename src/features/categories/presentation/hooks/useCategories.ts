import type {UseQueryResult} from '@tanstack/react-query';

import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {listCategories} from '../../data/categoryRepository';
import type {Category} from '../../domain/category';

export function useCategories(): UseQueryResult<Category[]> {
  return useDatabaseQuery(['categories'], listCategories);
}
