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
  loadNextPage(): Promise<void>;
}

function useMatchingCategoryIds({searchText}: EntryFilter): string[] {
  const {t} = useTranslation();
  const {data: categories = []} = useCategories();
  return findMatchingCategoryIds(categories, searchText, t);
}

export function useEntryList(filter: EntryFilter): EntryListQuery {
  const database = useDatabase();
  const categoryIds = useMatchingCategoryIds(filter);
  const {data, isError, hasNextPage, refetch, fetchNextPage} = useInfiniteQuery(
    {
      queryKey: ['entryPages', filter, categoryIds],
      queryFn: ({pageParam}) =>
        getEntryPage(database, filter, categoryIds, pageParam),
      initialPageParam: null as EntryCursor | null,
      getNextPageParam: page => page.nextCursor,
      placeholderData: keepPreviousData,
    },
  );
  const items = useMemo(() => data && buildEntryListItems(data.pages), [data]);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage) return;
    // Cancelling the refetch after a write would keep stale rows. This call joins that refetch
    // and adds no page, so a second call loads the page.
    const result = await fetchNextPage({cancelRefetch: false});
    if (result.data?.pages.length === data?.pages.length) {
      await fetchNextPage({cancelRefetch: false});
    }
  }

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
