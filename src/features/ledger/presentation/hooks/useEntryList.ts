import {
  keepPreviousData,
  useInfiniteQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useCategories} from '@/features/categories/presentation/hooks/useCategories';
import {useDatabase} from '@/providers/DatabaseContext';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';
import {useNextPageLoader} from '@/utils/useNextPageLoader';

import {getEntryPage} from '../../data/entryPageRepository';
import {getFilterTotals} from '../../data/entryTotalsRepository';
import {
  findMatchingCategoryIds,
  type EntryFilter,
} from '../../domain/entryFilter';
import {
  buildEntryListItems,
  type EntryCursor,
  type EntryListItem,
} from '../../domain/entryList';
import type {FilterTotals} from '../../domain/entryTotals';

export interface EntryListQuery {
  data: EntryListItem[] | undefined;
  isError: boolean;
  refetch(): unknown;
  loadNextPage(): void;
}

function useMatchingCategoryIds({searchText}: EntryFilter): string[] {
  const {t} = useTranslation();
  const {data: categories = []} = useCategories();
  return findMatchingCategoryIds(categories, searchText, t);
}

export function useEntryList(filter: EntryFilter): EntryListQuery {
  const database = useDatabase();
  const categoryIds = useMatchingCategoryIds(filter);
  const query = useInfiniteQuery({
    queryKey: ['entryPages', filter, categoryIds],
    queryFn: ({pageParam}) =>
      getEntryPage(database, filter, categoryIds, pageParam),
    initialPageParam: null as EntryCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  const {data, isError, refetch} = query;
  const items = useMemo(() => data && buildEntryListItems(data.pages), [data]);
  const loadNextPage = useNextPageLoader(query);

  return {data: items, isError, refetch, loadNextPage};
}

export function useFilterTotals(
  filter: EntryFilter,
): UseQueryResult<FilterTotals> {
  const categoryIds = useMatchingCategoryIds(filter);
  return useDatabaseQuery(['filterTotals', filter, categoryIds], database =>
    getFilterTotals(database, filter, categoryIds),
  );
}
